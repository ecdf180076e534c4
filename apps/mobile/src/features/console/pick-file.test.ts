import { AUTHORING_LIMITS } from '@cahier/core/authoring/limits';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { erasePhone } from '../../../test/doubles/erase-phone';
import { disk } from '../../../test/doubles/expo-file-system';
import { pickImage } from './pick-file';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

beforeEach(erasePhone);

function selectPhoto(content: string) {
  const uri = 'file:///cache/photo.jpeg';
  disk.files.set(uri, content);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [{ uri }] });
}

test('a photo from the library is returned in base64', async () => {
  selectPhoto('photo');
  expect(await pickImage()).toBe('cGhvdG8=');
});

test('cancelling the photo picker returns undefined', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickImage()).toBeUndefined();
});

test('a photo at the size limit is accepted', async () => {
  selectPhoto('x'.repeat(AUTHORING_LIMITS.fileBytes));
  expect(Buffer.byteLength(await pickImage(), 'base64')).toBe(AUTHORING_LIMITS.fileBytes);
});

test('a photo over the size limit is rejected', async () => {
  selectPhoto('x'.repeat(AUTHORING_LIMITS.fileBytes + 1));
  await expect(pickImage()).rejects.toMatchObject({ code: 'too_large' });
});
