import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPhotos } from './photos';
import { fakeFs } from './test/fakeFs';

const PHOTO = { width: 4000, height: 3000, location: 'home' };

/** The four libraries, over files that hold a picture's description in place of its pixels. */
function setUp({ photo = PHOTO, allowed = true, response = undefined } = {}) {
  const fs = fakeFs();
  function save(name, picture) {
    fs.files.set(`/app 1/tmp/${name}`, JSON.stringify(picture));
    return { uri: `file:///app%201/tmp/${name}` };
  }
  function load(path) {
    const { width, height } = JSON.parse(fs.files.get(path));
    return { width, height };
  }
  const launch = async () => response ?? { assets: [save('picked.jpg', photo)] };
  function manipulate(uri) {
    let size = load(decodeURI(new URL(uri).pathname));
    return {
      release() {},
      resize({ width, height }) {
        const ratio = size.width / size.height;
        size = { width: width ?? height * ratio, height: height ?? width / ratio };
      },
      renderAsync: async () => ({
        ...size,
        release() {},
        saveAsync: async ({ format }) => save(`small.${format}`, size),
      }),
    };
  }
  const images = {
    loadFromFileAsync: async path => ({ ...load(path), keepsClear: path.endsWith('.png') }),
    createBlankImageAsync: async (width, height, _alpha, fill) => ({
      renderIntoAsync: async ({ keepsClear }) => ({
        toEncodedImageDataAsync: async format =>
          new TextEncoder().encode(
            JSON.stringify({ width, height, format, ground: keepsClear ? fill : 'black' })
          ),
      }),
    }),
  };
  const photos = createPhotos({
    picker: { launchCamera: launch, launchImageLibrary: launch },
    camera: { requestCameraPermission: async () => allowed },
    manipulator: { ImageManipulator: { manipulate }, SaveFormat: { PNG: 'png', JPEG: 'jpeg' } },
    images,
    fs: fs.library,
  });
  return { photos, left: () => [...fs.files.keys()] };
}

const pictureIn = ({ jpeg }) => JSON.parse(new TextDecoder().decode(jpeg));

test('a photo becomes a small JPEG on white, and the copy with its location is deleted', async () => {
  const { photos, left } = setUp();
  expect(pictureIn(await photos.pick('camera', 512))).toEqual({
    width: 512,
    height: 384,
    format: 'jpg',
    ground: { r: 1, g: 1, b: 1, a: 1 },
  });
  expect(left()).toEqual([]);
});

test('a picture of any shape fits the limit and is never enlarged', () => {
  const side = fc.integer({ min: 50, max: 2000 });
  return fc.assert(
    fc.asyncProperty(fc.record({ width: side, height: side }), async photo => {
      const { width, height } = pictureIn(await setUp({ photo }).photos.pick('library', 512));
      expect(Math.max(width, height)).toBe(Math.min(512, Math.max(photo.width, photo.height)));
    }),
    { seed: 1 }
  );
});

test.each([
  ['denied', 'camera', { allowed: false }],
  ['picked', 'library', { allowed: false }],
  ['denied', 'library', { response: { errorCode: 'permission' } }],
  ['cancelled', 'library', { response: { didCancel: true } }],
  ['unreadable', 'camera', { response: { errorCode: 'camera_unavailable' } }],
  ['unreadable', 'library', { photo: null }],
])('reports %s from the %s given %j', async (outcome, source, conditions) => {
  const { photos, left } = setUp(conditions);
  expect(await photos.pick(source, 512)).toMatchObject({ outcome });
  expect(left()).toEqual([]);
});
