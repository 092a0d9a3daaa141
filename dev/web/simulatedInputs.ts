import type { FaceCamera, HandsFreeInputs, Landmark, Recogniser } from '@vireo/mobile/host';

const TURNS: Partial<Record<string, Landmark>> = {
  ArrowLeft: { x: 2, y: 0 },
  ArrowRight: { x: -2, y: 0 },
  ArrowUp: { x: 0, y: -2 },
  ArrowDown: { x: 0, y: 2 },
};

/** The arrow keys turn the head, and Escape hides the face or shows it again. */
const arrowKeyFace: FaceCamera = {
  async watch({ onFrame, until }) {
    const head = { x: 320, y: 240 };
    let isSeen = true;
    const at = (x: number, y: number): Landmark => ({ x: head.x + x, y: head.y + y });

    function turn({ key }: KeyboardEvent): void {
      if (key === 'Escape') isSeen = !isSeen;
      Object.assign(head, at(TURNS[key]?.x ?? 0, TURNS[key]?.y ?? 0));
    }

    const timer = setInterval(() => {
      const face = {
        rightEye: at(-32, -30),
        leftEye: at(32, -30),
        nose: at(0, 0),
        mouth: at(0, 34),
      };
      onFrame(isSeen ? face : null);
    }, 33);
    window.addEventListener('keydown', turn, true);
    await until;
    window.removeEventListener('keydown', turn, true);
    clearInterval(timer);
    return null;
  },
};

/** A box in the corner: what is typed there, followed by Enter, is what was said. */
function typedVoice(): Recogniser {
  const box = Object.assign(document.createElement('input'), { placeholder: 'Say…' });
  box.style.cssText = 'position: fixed; top: 0; left: 0; width: 9em';
  let stop = (): void => undefined;
  return {
    async prepare([locale = 'en']) {
      document.body.append(box);
      return { locale };
    },
    install: () => Promise.resolve(),
    listen: ({ onHeard }) =>
      new Promise(resolve => {
        box.onkeydown = ({ key }) => {
          if (key !== 'Enter') return;
          onHeard([box.value], true);
          box.value = '';
        };
        stop = () => {
          box.onkeydown = null;
          resolve(null);
        };
      }),
    stop: () => stop(),
  };
}

/** With `?simulate` in the address, head tracking needs no camera and voice commands no microphone. */
export function withSimulatedInputs(real: HandsFreeInputs): HandsFreeInputs {
  if (!new URLSearchParams(location.search).has('simulate')) return real;
  const voice = typedVoice();
  return { ...real, faceCamera: async () => arrowKeyFace, recogniser: async () => voice };
}
