import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { prepareFile } from '../../src/services/assessments/prepareFile';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

/** A redrawn file is checked again, and this is a picture's signature that can be written as text. */
const PICTURE = 'GIF89a';

function picked(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return { name, uri: file.uri };
}

test('a portrait HEIC photo is replaced by a redrawn JPEG, shrunk by its long side', async () => {
  const redrawn = picked('redrawn.jpg', PICTURE);
  const image = { width: 3024, height: 4032, saveAsync: jest.fn(async () => redrawn), release() {} };
  const context = { renderAsync: async () => image, resize: jest.fn(), release() {} };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);

  const prepared = await prepareFile(picked('IMG_1.HEIC', '\0\0\0\x18ftypheic GPS 51.5 N'), 0);
  expect(prepared).toEqual({ name: 'IMG_1.jpg', uri: redrawn.uri, mime: 'image/jpeg', sizeBytes: 6 });
  expect(context.resize).toHaveBeenCalledWith({ height: 2000 });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('a long screenshot keeps its width, and its clear parts stay clear', async () => {
  const image = {
    width: 1080,
    height: 14_000,
    saveAsync: async () => picked('long.png', PICTURE),
    release() {},
  };
  const context = { renderAsync: async () => image, resize: jest.fn(), release() {} };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);

  expect(await prepareFile(picked('Rota.webp', 'RIFF0000WEBP'), 0)).toMatchObject({
    name: 'Rota.png',
    mime: 'image/png',
  });
  expect(context.resize).not.toHaveBeenCalled();
});

test('a file is judged by its first bytes, not its name', async () => {
  await expect(prepareFile(picked('scan', '%PDF-1.7'), 0)).resolves.toMatchObject({ name: 'scan.pdf' });
  await expect(prepareFile(picked('notes.pdf', 'plain words'), 0)).rejects.toThrow('not a photo or a PDF');
});
