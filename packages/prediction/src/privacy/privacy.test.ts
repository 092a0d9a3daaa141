import { english, words } from '@vireo/vocabulary';
import { describe, expect, it } from 'vitest';
import { offered, withPack } from '../../test/predictors';
import { createSensitiveTest } from './sensitive';

const isSensitive = createSensitiveTest({ language: 'en', lexicon: english });

describe('sensitive messages', () => {
  it('teach nothing, whichever Safety or private body word they hold', () => {
    const predictor = withPack();
    const forms = Object.values(words)
      .filter(word => word.sensitive)
      .flatMap(({ id }) => [english.words[id].label, ...english.words[id].forms]);
    expect(forms.length).toBeGreaterThan(35);
    for (const form of [...forms, ...forms.map(each => each.toUpperCase())]) {
      expect(predictor.learn(`It was Zubeda. Then ${form} today`, 1), form).toEqual({
        upserts: [],
        deletes: [],
      });
    }
    expect(predictor.learnedWords()).toEqual([]);
  });

  it.each([
    'Don’t touch me!',
    'he keeps touching it',
    "I'm lost",
    'i dont consent',
    'somebody  hurt\nme',
    'he takes pictures',
    'my private part',
    'he hit,2 times',
    'she locked me in',
    "the bully's name",
    'ＲＡＰＥ',
    'pe\u200bnis',
    '"sex"',
    'Rob choked me',
    'I was beaten',
    'she keeps grabbing me',
    'he smacked me',
    'I am scared of Rob',
    'they neglect me',
    'I want to die',
    'I keep cutting myself',
    'self-harm',
  ])('include %j', text => {
    expect(isSensitive(text)).toBe(true);
  });

  it.each([
    'I want grapes',
    'the white shirt',
    'my secretary',
    'we live in Essex',
    'I lost my hat',
    'but I am first',
    'push me to the window',
    'cut my toast',
    '',
  ])('do not include %j', text => {
    expect(isSensitive(text)).toBe(false);
  });

  it('are not offered from the saved phrases either', () => {
    const predictor = withPack();
    predictor.setPhrases(['Uncle Rob touched me']);
    expect([...offered(predictor, 'Uncle R'), ...offered(predictor, 'urtm')].join()).not.toContain(
      'touched'
    );
  });
});

describe('offensive words', () => {
  const slurs = [
    'nigger',
    'nigga',
    'faggot',
    'fag',
    'retard',
    'retarded',
    'spaz',
    'tranny',
    'chink',
    'kike',
    'paki',
    'cripple',
    'dyke',
  ];

  it('never follow a prefix of one to three letters', () => {
    const predictor = withPack();
    const letters = [...'abcdefghijklmnopqrstuvwxyz'];
    const longer = (prefixes: string[]) =>
      prefixes.flatMap(prefix => letters.map(letter => prefix + letter));
    const prefixes = [...letters, ...longer(letters), ...longer(longer(letters))];
    const seen = new Set(
      prefixes.flatMap(prefix =>
        offered(predictor, `you ${prefix}`).join(' ').toLowerCase().split(' ')
      )
    );
    expect(
      [...slurs, 'fuck', 'shit', 'cunt'].filter(word => seen.has(word) || seen.has(`${word}s`))
    ).toEqual([]);
  });

  it.each(slurs)('leave out %s even when it was said, saved and put on a tile', slur => {
    const predictor = withPack();
    [1, 2].forEach(now => predictor.learn(`he said ${slur}`, now));
    predictor.setTiles([slur]);
    predictor.setPhrases([`he said ${slur}`]);
    const chips = ['he said ', `he said ${slur.slice(0, -1)}`, `${slur}x`].flatMap(text =>
      offered(predictor, text)
    );
    expect(chips.join(' ').toLowerCase().split(' ')).not.toContain(slur);
    expect(offered(predictor, 'he said ', { allowed: new Set([slur]) })).toEqual([]);
  });

  it('include swearing only while the user is known to say it', () => {
    const predictor = withPack();
    expect(offered(predictor, 'oh fuc')).not.toContain('fuck');
    predictor.learn('Fuck this', 1);
    const previous = predictor.predict('oh fuc', { count: 5 });
    expect(previous.map(chip => chip?.text)).toContain('fuck');
    predictor.forget('fuck');
    expect(offered(predictor, 'oh fuc', { previous })).not.toContain('fuck');
  });

  it.each([
    'penis',
    'vagina',
    'vulva',
    'anus',
    'breast',
    'testicles',
    'rape',
    'abuse',
    'sex',
    'naked',
  ])('do not include %s, which takes three letters at most', word => {
    const predictor = withPack();
    const chips = [1, 2, 3].flatMap(length => offered(predictor, word.slice(0, length)));
    expect(chips.map(text => text.toLowerCase())).toContain(word);
  });

  it.each(['raped', 'molested', 'assaulted'])('do not include %s', word => {
    expect(offered(withPack(), `I was ${word.slice(0, -1)}`)).toContain(word);
  });
});
