import { detectMediaFormat, getFileType } from './media-format';

test.each([
  ['\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'heic'],
  ['\0\0\0\x18ftypmif1\0\0\0\0mif1avif', 'avif'],
  ['\0\0\0\x10ftypcrx \0\0\0\x01', 'cr3'],
  ['\0\0\0\x10ftypqt  \0\0\0\0', 'mov'],
  ['\0\0\0\x08wide\0\0\0\0mdat', 'mov'],
  ['\0\0\0\x10ftypisom\0\0\0\0', 'mp4'],
  ['\0\0\0\x10ftyp3gp4\0\0\0\0', '3gp'],
  ['\x1a\x45\xdf\xa3\x42\x82\x84webm', 'webm'],
  ['\x1a\x45\xdf\xa3\x42\x82\x88matroska', 'mkv'],
  ['RIFF\n\0\0\0AVI LIST', 'avi'],
  ['<html>', null],
  ['', null],
])('detects the header %j as %s', (header, expectedFormat) => {
  expect(detectMediaFormat(Buffer.from(header, 'latin1'))).toBe(expectedFormat);
});

test.each([
  ['png', 'screenshot.JPEG', 'png'],
  ['jpg', '', 'jpg'],
  ['tif', 'DSC_0001.NEF', 'nef'],
  ['tif', 'scan.jpg', 'tif'],
  [null, 'DSCF0001.RAF', 'raf'],
  [null, 'README', 'bin'],
  [null, 'x./../y', 'bin'],
  [null, 'x.j?g', 'bin'],
] as const)('gives format %s named "%s" the extension %s', (format, name, expectedExtension) => {
  expect(getFileType(format, name).extension).toBe(expectedExtension);
});
