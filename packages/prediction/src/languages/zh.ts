import { anyWord, common } from './common';
import type { LanguageRules } from './types';

// Either script turns up in all three, by pasting or from a system keyboard, so the lists have both.
const SLURS = `弱智 智障 [脑腦][残殘] 白[痴癡] 低能[儿兒]? [残殘][废廢] 瘸子 跛子 瞎子 [聋聾]子 [哑啞]巴 傻子 侏儒
  [废廢]人 蒙古症 黑鬼 尼哥 支那人? 小日本 (?:日本|洋)?鬼子 高[丽麗]棒子 [红紅][头頭]阿三 阿三 番仔 山地人 人妖
  基佬 死基佬 娘炮 娘娘腔 屁精`;
const SWEARING = `[他她你][妈媽]的 [妈媽]的 他[妈媽] [操肏干幹草]你[妈媽娘]? 我操 [卧臥]槽 [傻牛装裝][逼屄] 煞笔 屄 肏
  [鸡雞][巴掰] 屌 婊子 [贱賤][人货貨] [骚騷][货貨] [荡蕩][妇婦] 王八蛋 [混浑渾]蛋 [杂雜][种種] 狗屎 狗屁 狗娘[养養]的?
  狗日的 [滚滾]蛋 靠北 靠夭 草泥[马馬]`;

const chinese: LanguageRules = {
  ...common,
  reading: /[a-zü][a-zü']*$/i,
  marked: /[^']+'/g,
  keyFolds: [[/[\u0300-\u036f' \d]/g, '']],
  numberWords: anyWord('[零〇一二两兩三四五六七八九十廿百千万萬亿億幺]+'),
  slurs: anyWord(SLURS),
  swearing: anyWord(SWEARING),
  sensitive: `打我, 打了我, 打过我, 打過我, 打咗我, 被打, 挨打, 俾人打, 畀人打, 打人, 揍, 殴打, 毆打, 踢我, 踹, 掐, 摸,
    碰我, 掂我, 虐待, 家暴, 暴力, 欺负, 欺負, 欺凌, 霸凌, 蝦我, 强奸, 強姦, 強奸, 强暴, 強暴, 性侵, 骚扰, 騷擾, 猥亵,
    猥褻, 非礼, 非禮, 性交, 性行为, 性行為, 做爱, 做愛, 色情, 裸, 脱光, 脫光, 脱我, 脫我, 剝光, 偷拍, 威胁, 威脅, 恐吓,
    恐嚇, 秘密, 祕密, 危险, 危險, 报警, 報警, 伤害, 傷害, 自杀, 自殺, 自残, 自殘, 想死, 关起来, 關起來, 锁起来, 鎖起來,
    私处, 私處, 下体, 下體, 生殖器, 阴茎, 陰莖, 阴道, 陰道, 阴部, 陰部, 外阴, 外陰, 睾丸, 睪丸, 肛门, 肛門, 鸡鸡, 雞雞,
    乳房, 乳头, 乳頭, 胸部, 屁股, 屎忽, 怀孕, 懷孕`,
  harmless: `打(?:[电電][话話]|算|[开開]|[扫掃]|[扰擾]|工|字|折|印|包|扮|球|[针針]|[机機]|[车車]|招呼|[游遊][戏戲]|[篮籃网網棒]球)
    火(?:[车車]|[锅鍋]|腿|[鸡雞]|山|星|箭|[龙龍]果) 踢(?:足?球|波) 摸索`,
};

export const zhHans: LanguageRules = {
  ...chinese,
  // Keyboards type ü as v, and people write it either way where no plain u could be meant.
  keyFolds: [[/u\u0308/g, 'v'], [/([jqxy])v/g, '$1u'], ...chinese.keyFolds, [/([ln])ue/g, '$1ve']],
};

export const zhHant: LanguageRules = {
  ...chinese,
  reading: /[ㄅ-ㄩ][ㄅ-ㄩˉˊˇˋ˙]*$/,
  marked: /[ㄅ-ㄩ]+[ˉˊˇˋ˙]/g,
  tones: 'ˉˊˇˋ˙',
  keyFolds: [...chinese.keyFolds, [/[ˉˊˇˋ]/g, '']],
};

export const zhHK: LanguageRules = {
  ...chinese,
  slurs: anyWord(
    `${SLURS} 跛佬 跛仔 盲佬 盲炳 聾佬 啞仔 啞佬 癲佬 癲婆 [阿呀]差 [摩嚤][囉羅]差 賓妹 [㗎架]仔 蘿蔔頭 阿燦 乸型`
  ),
  swearing: anyWord(
    `${SWEARING} .*(?:屌|𨳒|撚|𨶙|閪|𨳊|𨳍|柒頭).* 鳩 [戇硬]鳩 [仆撲]街仔? [冚咸]家[鏟剷富]貴? 八婆 頂你個肺 你老[母味]`
  ),
};
