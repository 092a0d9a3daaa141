import type { RouteName } from '../../apps/mobile/src/screens/routeParams';
import { PHONE } from '../support';
import type { CloudApp } from '../support/cloudApp';

/** A button to press, or anything else that a user does. */
type Step = string | RegExp | ((app: CloudApp) => Promise<unknown>);

/** A screen, panel or dialog: its route, text that shows once it is ready, and the way there. */
export type Stop = [route: RouteName, shows: string | RegExp, ...steps: Step[]];

const tap = (testId: string) => (app: CloudApp) => app.all(testId).first().tap();
const fill = (name: string, text: string) => (app: CloudApp) =>
  app.page.getByLabel(name, { exact: true }).filter({ visible: true }).fill(text);
const set = (role: 'radio' | 'switch' | 'checkbox', name: string) => (app: CloudApp) =>
  app.page.getByRole(role, { name }).tap();

async function playRound(app: CloudApp) {
  for (let number = 1; number <= 5; number++) {
    await app.page.getByRole('img', { name: `Question ${number} of 5` }).waitFor();
    await app
      .named('choice')(await app.all('clue').innerText())
      .tap();
    await app.press('Next');
  }
}

async function takeOverInAnotherTab({ page }: CloudApp) {
  const other = await page.context().newPage();
  await other.goto(page.url());
  await other.getByRole('button', { name: 'Use Vireo here' }).tap();
}

/** These come before there are settings to read, and follow the device: light or dark. */
export const beforeSettings: Stop[] = [
  ['FirstRun', 'Welcome to Vireo', app => app.page.goto('/')],
  ['FirstRun', 'Ada', tap('next')],
  ['FirstRun', 'Choose a grid size', tap('next')],
  ['FirstRun', 'Set a caregiver PIN', tap('next')],
  ['Elsewhere', 'open in another tab', takeOverInAnotherTab],
];

/** Each begins at the Board of a new install. */
export const tours: Record<string, Stop[]> = {
  talking: [
    ['Board', 'Tap pictures to talk'],
    ['Board', 'Saved to Phrases', app => app.tap('I', 'want'), 'Save'],
    ['Board', 'wanted', 'Forms'],
    ['Board', 'Categories', 'Close', app => app.page.setViewportSize(PHONE), /^All \d/],
    ['Board', 'Spell the start', 'Close', 'Tools', 'Find'],
    ['Board', 'Say it again', 'Tools'],
    ['Board', 'Flip', 'Show'],
    ['Keyboard', 'space', 'Close', 'Keyboard'],
    ['Keyboard', "Use Vireo's keys", 'System keyboard'],
    ['Phrases', 'My phrases', 'Phrases'],
    ['Schedule', 'Nothing is planned', 'Schedule'],
    ['Games', 'Picture matching', 'Games'],
    ['Games', 'Find the same picture', 'Picture matching'],
    ['Games', 'All games', 'All games', 'Put in order'],
    ['Games', 'Find this word', 'All games', 'Find the word'],
    ['Games', 'Right on the first try', playRound],
    ['Caregiver', 'Backup and boards', 'Caregiver'],
    ['Insights', '1 round', 'Insights'],
  ],
  editing: [
    ['Vocabulary', 'Tap a tile to change it', 'Caregiver', 'Vocabulary'],
    ['Tile', 'Edit tile', tap('editor-tile'), fill('Search pictures', 'train')],
    ['Tile', 'Its place stays empty', 'Delete tile'],
    ['Vocabulary', 'Hide this page', 'Delete', 'More'],
    ['Vocabulary', 'Tap a tile to hide', 'Hide this page'],
    ['VocabularyRestore', /^I$/, 'More', 'Bring back words'],
    ['CategoryList', 'Reorder', 'Back', /change category$/],
    ['Category', 'Edit category', 'Edit People'],
    ['Category', 'Move the tiles where?', 'Delete category', 'Move its tiles'],
    ['PhraseFolders', 'Needs', 'Caregiver', 'Saved phrases'],
    ['PhraseFolderEdit', 'Folder name', 'Edit folder: Needs'],
    ['PhraseFolder', 'I need a break', 'Back', 'Needs'],
    ['PhraseFolder', 'Done', 'Reorder'],
    ['PhraseEdit', 'Edit phrase', 'Done', 'I need a break'],
    ['ScheduleEdit', 'This cannot be empty', 'Caregiver', 'Schedules', 'Add schedule', 'Save'],
    ['ScheduleEdit', /^28$/, set('radio', 'On one date'), fill('Name', 'My day')],
    ['ScheduleList', '1 step', fill('What happens', 'Bus'), fill('Time', '0:00'), 'Save'],
    ['Schedule', 'Bus', 'Schedule'],
    ['Schedule', 'Bus', set('checkbox', 'Done: Bus')],
    ['Note', 'Characters', 'Caregiver', 'Notes', 'New note', fill('Note', 'Asked for juice')],
    ['Notes', /^Notes$/, 'Save'],
    ['EmergencySetup', 'Add message', 'Caregiver', 'Emergency setup'],
    ['EmergencyMessage', 'Edit message', 'Call my caregiver'],
    ['EmergencyCard', 'Who to contact', 'Back', 'Info card', fill('Phone number', '2125550142')],
    ['Emergency', 'About me', 'Save', app => app.button('Info card').waitFor(), 'Emergency'],
    ['Emergency', 'Nobody has been called', 'Call my caregiver'],
  ],
  settings: [
    ['Backup', 'Save a backup', 'Caregiver', 'Backup and boards'],
    ['Credits', 'Licenses', 'Back', 'Credits'],
    ['Licences', /MIT|Apache/, 'Licenses'],
    ['Settings', 'Speech rate', 'Caregiver', 'Settings'],
    ['Language', 'Deutsch', 'Language'],
    ['Voice', 'Ada', 'Back', 'Voice'],
    ['Grid', 'Columns', 'Back', 'Grid size'],
    ['KeyboardSettings', 'Alphabetical', 'Back', 'Typing and prediction'],
    ['LearnedWords', 'No words learned', 'Learned words'],
    ['HandsFree', 'Scan time', 'Back', 'Back', 'Hands-free', set('radio', 'Switch scanning')],
    ['HandsFreePractice', 'apple', 'Try it'],
    ['HandsFree', 'Pause', 'Close', set('radio', 'Head tracking'), set('switch', 'Use the camera')],
    ['Pin', 'digits to guard', set('radio', 'Touch only'), 'Back', 'Caregiver PIN'],
    ['Pin', 'Your recovery code', ...'2468', 'Next', ...'2468', 'Next'],
    ['Caregiver', 'Unlock', 'Next', app => app.button('Voice').waitFor(), 'Board', 'Caregiver'],
    ['Caregiver', 'Type the recovery code', 'Forgot the PIN?'],
  ],
  account: [
    ['Account', 'What a subscription adds', 'Caregiver', 'Account'],
    ['SignIn', 'Send code', 'Sign in'],
    ['Account', 'Subscription active', 'Back', app => app.signIn('subscribed@example.com')],
    ['NaturalVoice', 'Hear a sample', app => app.pickWren()],
    ['Keyboard', 'From cloud AI', app => app.write('want water'), 'Cloud AI'],
    ['Keyboard', 'What you wrote', tap('sentence'), 'Cloud AI'],
  ],
};

export async function follow(app: CloudApp, [, shows, ...steps]: Stop) {
  for (const step of steps) await (typeof step === 'function' ? step(app) : app.press(step));
  await app.text(shows).first().waitFor();
}
