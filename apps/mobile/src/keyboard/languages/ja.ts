import { addKana, HALF_VOICED, han, SMALL, VOICED, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

const script = han('「 」 『 』', '¥');

export const ja: KeyboardLanguage = {
  ...script,
  name: '五十音',
  letters: ordersOf({
    // The table of a letter board: a column for each consonant, beginning at the right.
    standard: {
      rows: [
        'わ ら や ま は な た さ か あ',
        `を り ${VOICED} み ひ に ち し き い`,
        'ん る ゆ む ふ ぬ つ す く う',
        `ー れ ${HALF_VOICED} め へ ね て せ け え`,
        `${SMALL} ろ よ も ほ の と そ こ お`,
      ],
    },
    alphabet: `あ い う え お か き く け こ さ し す せ そ た ち つ て と な に ぬ ね の は ひ ふ へ ほ ま み む め も や ゆ よ ${VOICED} ${HALF_VOICED} ら り る れ ろ わ を ん ー ${SMALL}`,
    frequency: `${VOICED} い し た か て す は ${SMALL} ん と う の つ な ま こ に き く あ よ わ る を れ り も ら お そ ち さ ー せ け え ふ ひ や ゆ み ほ ${HALF_VOICED} ろ め へ ね む ぬ`,
    others: '',
  }),
  signs: {
    [VOICED]: { face: '゛', name: '濁点' },
    [HALF_VOICED]: { face: '゜', name: '半濁点' },
    [SMALL]: { face: '小' },
  },
  rules: { ...script.rules, compose: addKana },
};
