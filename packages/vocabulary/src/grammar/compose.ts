import type { Lexicon } from '../types';
import { bestForm, linkOf, withinReach, type Link } from './calls';
import type { Join, Token, Unit } from './types';

const GAP = '_';

/** Puts earlier words in the forms that a new one asks for, and tells whether any changed. */
function callBack(
  links: readonly Link[],
  tags: readonly string[],
  far: readonly string[]
): boolean {
  let [answered, changed] = [false, false];
  for (const { link, near } of withinReach(links)) {
    if (answered && !near) break;
    const { word, form } = link;
    const wanted = tags.filter(
      tag => (near || far.includes(tag)) && word?.forms.some(other => other.tags.includes(tag))
    );
    if (!word || !form || wanted.length === 0) continue;
    answered = true;
    if (link.fixed || wanted.every(tag => form.tags.includes(tag))) continue;
    link.form = bestForm(word.forms, [...wanted, ...form.tags]);
    changed ||= link.form !== form;
    const passedOn = link.form?.callsBack.filter(tag => !form.callsBack.includes(tag)) ?? [];
    callBack(links.slice(0, links.indexOf(link)), passedOn, far);
  }
  return changed;
}

/** Two neighbours as they are written: still two words, or one. */
function join(left: string, right: string, joins: readonly Join[]): string[] {
  if ((left + right).includes(GAP)) return [left, right];
  return joins
    .reduce<string>(
      (pair, rule) => (typeof rule === 'function' ? rule(pair) : pair.replace(...rule)),
      left + GAP + right
    )
    .split(GAP);
}

/** Writes out a clause, after its words have agreed with, shortened and joined each other. */
export function compose(tokens: readonly Token[], lexicon: Lexicon): Unit[] {
  const { far = [], joins = [] } = lexicon.grammar ?? {};
  const links: Link[] = [];
  const absorbed = tokens.map(token => {
    const link = linkOf(token, links, lexicon);
    const changed = !token.typed && callBack(links, link.form?.callsBack ?? [], far);
    links.push(link);
    return changed && link.word?.absorbed;
  });

  const units: Unit[] = [];
  tokens.forEach((token, index) => {
    const form = links[index]?.form;
    const isRespelled = form && form.text.toLowerCase() !== token.label.toLowerCase();
    const unit = { text: isRespelled ? form.text : token.label, from: index, to: index + 1 };
    const last = units.at(-1);
    if (!last || token.typed) return void units.push(unit);
    if (absorbed[index]) return void (last.to = unit.to);

    const [left = '', right = ''] = join(last.text, unit.text, joins);
    if (right === '' || form?.joinsPrevious || links[index - 1]?.form?.joinsNext) {
      [last.text, last.to] = [left + right, unit.to];
    } else {
      last.text = left;
      units.push({ ...unit, text: right });
    }
  });
  return units;
}
