import { disassemble, hasBatchim } from 'es-hangul';
import { anyWord, common, withoutEnding } from './common';
import type { LanguageRules } from './types';

const characters = (first: number, length: number): string[] =>
  Array.from({ length }, (_, at) => String.fromCharCode(first + at));

/** The keys for each jamo. One key types a first or last consonant, so that 간 begins 가나. */
const KEYS = new Map([
  ...characters(0x3131, 51).map(jamo => [jamo.normalize('NFKD'), disassemble(jamo)] as const),
  ...characters(0x11a8, 27).map(
    last => [last, disassemble(`가${last}`.normalize('NFC')).slice(2)] as const
  ),
]);

const PARTICLES =
  '(?:들)?(?:이|가|은|는|을|를|도|만|의|에|아|야|과|와|로|이야|이다|이라고|라고|같은|처럼|한테)?';

export const ko: LanguageRules = {
  ...common,
  keyFolds: [
    ...common.keyFolds,
    [/[\u1100-\u11ff]/g, (jamo: string): string => KEYS.get(jamo) ?? jamo],
  ],
  endings: word =>
    hasBatchim(word) ? ['을', '이', '은', '에', '의', '도'] : ['를', '가', '는', '에', '의', '도'],
  numberWords:
    anyWord(`[공영일이삼사오육칠팔구십백천만]{3,} [이삼사오육칠팔구][십백천] 영 삼 육 칠 팔 십 하나 둘 셋
    넷 다섯 여섯 일곱 여덟 아홉 스물 서른 마흔`),
  slurs: anyWord(
    `병신.* 븅신.* 빙신 ㅂㅅ 등신 애자 저능아 정박아 정신박약 정신병자 백치 불구자 벙어리 귀머거리 장님 절름발이 앉은뱅이
    애꾸눈? 곱추 꼽추 문둥이 언청이 깜둥이.* 검둥이 짱깨.* 짱개 짱꼴라 되놈 쪽[바발][리이].* 왜놈 조센징 양놈 똥남아
    호모 똥꼬충 김치녀 된장녀 한남충 맘충 틀딱`,
    PARTICLES
  ),
  swearing: anyWord(
    `[씨시][발팔](?:놈|년|새끼)? 씨[발팔바].* ㅅㅂ 씹(?:새|할|년|창).* 좆.* 존나 졸라 개새.* 개색.* 개자식 개소리
    개년 개같.* 지랄.* 염병.* 미친(?:놈|년|새끼) [썅쌍](?:놈|년) 썅 젠장 제기랄 빌어먹을 닥쳐 엿먹어 니미 창녀`,
    PARTICLES
  ),
  stemFolds: [
    withoutEnding(
      disassemble(`이 가 은 는 을 를 에 에서 에게 도 만 의 로 으로 과 와 랑 이랑 까지 이야 야 이에요 예요 입니다
      이라고 라고 다 요 어요 아요 었어 았어 었어요 았어요 습니다 고 지 하다 해 해요 했어 했어요 했다 한 하게 합니다`),
      3
    ),
  ],
  compoundStem: 7,
  sensitive: `*때리*, *때려*, 맞았*, 맞고, 얻어맞*, *만지*, *만져*, *더듬*, 걷어차*, 발로 차*, *꼬집*, *학대*,
    *폭행*, *폭력*, *강간*, *추행*, *성희롱*, *성관계*, *섹스*, *괴롭히*, *괴롭혀*, *왕따*, *따돌*, *협박*,
    *위협*, *위험*, *비밀*, *알몸*, *나체*, *벗기*, *벗겨*, *벌거벗*, *발가벗*, *몰카*, *훔치*, *훔쳐*, 가두*, *가둬*,
    *갇혀*, *갇히*, *감금*, *경찰*, *자살*, 자해*, 죽고 싶*, *죽고싶*, 아프게 해*, 목을 조*, 성기*, *생식기*, 음경*,
    음부*, *외음부*, 고환*, *항문*, *엉덩이*, *젖꼭지*, *가슴*, 유방*, 잠지*, *임신*`,
  harmless:
    '만족\\S* 질문\\S* 불고 불어요 불었어요? 불과 불만 부르\\S* 차[가는를에도로와의] 차이 잠[을이은도에] 맞[지다]',
};
