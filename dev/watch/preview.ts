import { readWatchList, type WatchCard, type WatchList } from '@vireo/contracts/watch';
import { inlinePicture } from '@vireo/pictures/inline';
import { deviceLanguage } from '../../apps/mobile/src/i18n';
import { firstList } from '../../apps/mobile/tools/firstList';
import { PREVIEW } from './channel';
import './preview.css';
import { say } from './speaker';

function element(tag: string, className: string, ...children: (Node | string)[]): HTMLElement {
  const made = Object.assign(document.createElement(tag), { className });
  made.append(...children);
  return made;
}

const screen = element('main', 'screen');
let list: WatchList =
  readWatchList(localStorage.getItem(PREVIEW) ?? '') ??
  (await firstList(deviceLanguage(navigator.languages)));

function pictureOf({ picture = '' }: WatchCard): HTMLElement[] {
  const [photo, drawing] = [list.photos[picture], inlinePicture(picture)];
  const plate = element('span', 'plate');
  plate.dataset.picture = picture;
  if (drawing) plate.innerHTML = drawing;
  else if (photo)
    plate.append(Object.assign(new Image(), { src: `data:image/jpeg;base64,${photo}`, alt: '' }));
  return plate.hasChildNodes() ? [plate] : [];
}

function showLarge(text: string): void {
  const cover = element('button', 'unspoken', text);
  cover.onclick = () => cover.remove();
  screen.after(cover);
}

function cardButton(card: WatchCard): HTMLElement {
  const { text, says, cards } = card;
  const caption = says && cards ? [element('small', '', says)] : [];
  const button = element(
    'button',
    'card',
    ...pictureOf(card),
    element('span', 'text', text, ...caption)
  );
  button.classList.toggle('opens', cards !== undefined && !says);
  button.style.background = card.fill;
  button.onclick = () => {
    if (cards) show(card);
    if (says) say(says, list).catch(() => showLarge(says === text.toLowerCase() ? text : says));
  };
  return button;
}

function show(opened?: WatchCard): void {
  const direction = list.rightToLeft ? 'rtl' : 'ltr';
  Object.assign(document.documentElement, { lang: list.language, dir: direction });
  screen.replaceChildren(...(opened?.cards ?? [list.emergency, ...list.cards]).map(cardButton));
  if (opened)
    screen.prepend(
      Object.assign(element('button', 'back', opened.text), { onclick: () => show() })
    );
  screen.scrollTop = 0;
}

document.title = 'Vireo watch preview';
document.body.replaceChildren(element('div', 'watch', screen));
show();

const channel = new BroadcastChannel(PREVIEW);
channel.onmessage = ({ data }: MessageEvent<string>) => {
  const received = readWatchList(data);
  if (!received || data === localStorage.getItem(PREVIEW)) return;
  localStorage.setItem(PREVIEW, data);
  list = received;
  show();
};
void navigator.locks.request(PREVIEW, { mode: 'shared' }, () => {
  channel.postMessage('paired');
  return new Promise(() => {});
});
