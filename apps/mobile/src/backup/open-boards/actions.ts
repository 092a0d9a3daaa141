import { MAX_SPOKEN_LENGTH } from '../../catalog';
import type { ObfButton } from './format';
import { cutTo, printable } from './wording';

const COMMANDS = [':space', ':backspace', ':clear', ':speak'];
const MOST_ACTIONS = 20;

export const actionsOf = ({ action, actions }: ObfButton): string[] =>
  (actions?.length ? actions : [action ?? ''])
    // Some apps spell a space.
    .flatMap(name => (/^\+.* $/.test(name) ? [name, ':space'] : name))
    .map(printable)
    .filter(name => name !== '' && name !== '+');

/** Those of a button's actions that a key of Vireo's can carry out. */
export const keyActionsOf = (button: ObfButton): string[] =>
  actionsOf(button)
    .filter(action => action.startsWith('+') || COMMANDS.includes(action))
    .slice(0, MOST_ACTIONS)
    .map(action => cutTo(MAX_SPOKEN_LENGTH, action));
