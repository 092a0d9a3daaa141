import type { Form } from '../grammar/types';

/** What follows a word's `=`, with its patterns worked in. */
export interface Entry {
  forms: Form[];
  calls: string[];
  callsBack: string[];
  options: Record<string, string>;
}

export type Patterns = Readonly<Record<string, string>>;

const OPTIONS = 'through stop absorbed self answers label sense say picture reading'.split(' ');

const tagsAfter = (sign: string, parts: readonly string[]): string[] =>
  parts.filter(part => part.startsWith(sign)).flatMap(part => part.slice(1).split('.'));

function parseForm(source: string): Form {
  const [head = '', ...calls] = source.trim().split(/\s+(?=[<>])/);
  const colon = head.indexOf(':');
  const spelled = head.slice(colon + 1).trim();
  const hidden = /^\(.*\)$/.test(spelled);
  const text = hidden ? spelled.slice(1, -1) : spelled;
  return {
    text: text.replace(/^\+|\+$/g, ''),
    tags: colon < 0 ? [] : head.slice(0, colon).split('.'),
    calls: tagsAfter('>', calls),
    callsBack: tagsAfter('<', calls),
    joinsPrevious: text.startsWith('+'),
    joinsNext: text.endsWith('+'),
    hidden,
  };
}

/** Fills in a pattern: `*` is what its first form leaves of the word, and `$1` the first part. */
function fill(pattern: string, word: string, parts: readonly string[]): string {
  const model = parseForm(pattern.split(/[|;]/, 1)[0] ?? '').text;
  const [prefix = '', suffix = ''] = model.split('*');
  if (!word.startsWith(prefix) || !word.endsWith(suffix))
    throw new Error(`"${word}" does not fit "${model}"`);
  const stem = word.slice(prefix.length, word.length - suffix.length);
  return pattern.replace(/\*|\$(\d)/g, (_, place) => parts[Number(place) - 1]?.trim() || stem);
}

/** A word's own form takes the place of the pattern's with the same tags, or else comes last. */
function merge(own: Entry, base: Entry): Entry {
  const forms = [...base.forms];
  own.forms.forEach((form, index) => {
    const name = form.tags.join();
    const place = index === 0 ? 0 : forms.findIndex(({ tags }) => name && tags.join() === name);
    const model = forms[place];
    if (!model) return void forms.push(form);
    forms[place] = {
      ...form,
      tags: name ? form.tags : model.tags,
      calls: [...form.calls, ...model.calls],
      callsBack: [...form.callsBack, ...model.callsBack],
    };
  });
  return {
    forms,
    calls: [...own.calls, ...base.calls],
    callsBack: [...own.callsBack, ...base.callsBack],
    options: { ...base.options, ...own.options },
  };
}

export function parseEntry(source: string, patterns: Patterns): Entry {
  const [forms = '', ...rest] = source.split(';');
  const parts = rest.join(' ').match(/[^\s(]+(\([^)]*\))?/g) ?? [];
  const entry: Entry = {
    forms: forms.split('|').map(parseForm),
    calls: tagsAfter('>', parts),
    callsBack: tagsAfter('<', parts),
    options: {},
  };
  let base: Entry | undefined;
  for (const part of parts.filter(text => !/^[<>]/.test(text))) {
    const [name = '', value = ''] = part.split(/[()]/);
    const pattern = name.startsWith('@') ? patterns[name.slice(1)] : undefined;
    if (pattern !== undefined) {
      const filled = parseEntry(
        fill(pattern, entry.forms[0]?.text ?? '', value.split(',')),
        patterns
      );
      base = base ? merge(filled, base) : filled;
    } else if (OPTIONS.includes(name)) entry.options[name] = value;
    else throw new Error(`"${name}" is neither an option nor a pattern`);
  }
  return base ? merge(entry, base) : entry;
}
