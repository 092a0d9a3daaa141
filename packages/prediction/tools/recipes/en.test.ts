import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { offered, withPack } from '../../test/predictors';
import { messagesIn } from '../measure/typist';
import { en } from './en';

const messagesOf = (text: string, fewestWords: number) =>
  messagesIn(text).flatMap(words => (words.length >= fewestWords ? words.join(' ') : []));
const everyday = en.supplement?.lines().join('\n') ?? '';

describe('the everyday messages', () => {
  it('are all different', () => {
    const messages = messagesOf(everyday, 1).sort();
    expect(messages.length).toBeGreaterThan(8_000);
    expect(messages.filter((message, at) => message === messages[at - 1])).toEqual([]);
  });

  it.each(['messages-en.txt', 'untuned-en.txt'])('share no long message with %s', file => {
    const text = readFileSync(new URL(`../measure/${file}`, import.meta.url), 'utf8');
    const measured = new Set(messagesOf(text, 5));
    expect(messagesOf(everyday, 5).filter(message => measured.has(message))).toEqual([]);
  });

  it('give the pack words that the other sources lack', () => {
    expect(offered(withPack(), 'my joys')).toContain('joystick');
    expect(offered(withPack(), 'I need a washc')).toContain('washcloth');
  });
});
