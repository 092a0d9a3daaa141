/** For each language, short words that a recogniser cannot tell apart when they are said alone. */
export const soundAlikes: Readonly<Record<string, readonly string[]>> = {
  en: [
    ...['a ay', 'b be bee', 'c see sea', 'd dee', 'f ef', 'g gee', 'h aitch', 'i eye aye', 'j jay'],
    ...['k kay', 'l el', 'm em', 'n en', 'o oh owe', 'p pea pee', 'q cue queue', 'r are'],
    ...['t tea tee', 'u you', 'v vee', 'w doubleyou', 'x ex', 'y why', 'z zed zee'],
    ...['0 zero', '1 one won', '2 two to too', '3 three', '4 four for', '5 five', '6 six'],
    ...['7 seven', '8 eight ate', '9 nine', '10 ten', 'no know', 'here hear', 'there their theyre'],
    ...['right write', 'where wear', 'by bye buy', 'red read', 'new knew', 'hi high', 'son sun'],
    ...['board bored', 'close clothes', 'meet meat', 'week weak', 'our hour', 'wait weight'],
  ],
};
