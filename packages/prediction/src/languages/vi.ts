import { anyWord, common } from './common';
import type { LanguageRules } from './types';

export const vi: LanguageRules = {
  ...common,
  keyFolds: [...common.keyFolds, [/đ/g, 'd']],
  accentsMakeWords: true,
  numberWords: anyWord('hai bốn sáu bảy tám chín mười mươi lăm mốt trăm nghìn ngàn triệu'),
  // A word of two syllables is listed without its space.
  slurs: anyWord(
    'thiểunăng tànphế đầnđộn què quèquặt thằng(?:mù|điếc|câm|đần|ngọng) bêđê pêđê bóngchó ômôi mọi(?:đen|rợ) khựa chệt'
  ),
  swearing: anyWord(
    'địt đụ đéo đếch lồn cặc buồi đĩ đm đcm vcl vl cứt chóđẻ chóchết khốnnạn mẹkiếp'
  ),
  sensitive: `hiếp, hiếp dâm, cưỡng hiếp, cưỡng bức, xâm hại, lạm dụng, quấy rối, sàm sỡ, dâm ô, bạo hành, bạo lực, ngược đãi, hành hạ, bị đánh,
    đánh tôi, đánh con, đánh em, đánh cháu, đánh mình, đánh đập, tát, đấm, bóp cổ, sờ, sờ soạng, chạm vào, đụng vào, làm đau, dọa, doạ, đe dọa, bắt nạt, nhốt, tự tử, tự sát,
    muốn chết, tình dục, sex, khỏa thân, trần truồng, cởi truồng, khiêu dâm, loạn luân, dương vật, âm đạo, âm hộ, sinh dục, vùng kín, chỗ kín, tinh hoàn,
    hậu môn, vú, mông, thủ dâm, có thai, mang thai, bí mật`,
};
