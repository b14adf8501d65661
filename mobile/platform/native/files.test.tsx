import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { filePicker, sharing } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareGpx(name) {
  await sharing.shareFile({ name, mimeType: 'application/gpx+xml', content: '<gpx/>' });
  return new File(shareAsync.mock.lastCall[0]);
}

describe('pickFile', () => {
  it('returns the bytes under the original file name', async () => {
    const copy = new File(Paths.cache, 'copy.bin');
    copy.write(new Uint8Array([0, 200, 255]));
    getDocumentAsync.mockResolvedValue({ assets: [{ name: 'course.fit', uri: copy.uri }] });

    const { content, ...metadata } = await filePicker.pickFile();

    expect(metadata).toEqual({ name: 'course.fit', sizeBytes: 3 });
    expect([...new Uint8Array(await content.arrayBuffer())]).toEqual([0, 200, 255]);
  });

  it('resolves with null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickFile()).toBeNull();
  });
});

describe('shareFile', () => {
  it('shares the content under a name without reserved characters', async () => {
    const file = await shareGpx('10/4:Tempo#2.gpx');

    expect(file.name).toBe('10-4-Tempo-2.gpx');
    expect(await file.text()).toBe('<gpx/>');
  });

  it('deletes the previous export', async () => {
    const firstFile = await shareGpx('first.gpx');

    await shareGpx('second.gpx');

    expect(firstFile.exists).toBe(false);
  });
});

describe('deleteSharedFiles', () => {
  it('deletes the last export', async () => {
    const file = await shareGpx('run.gpx');

    await sharing.deleteSharedFiles();

    expect(file.exists).toBe(false);
  });
});
