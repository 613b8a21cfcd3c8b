import { judgeReply } from './judgeReply';

const BOOK = { fileUrl: 'https://books.example/a.pdf', sizeBytes: 1000, format: 'pdf' };
const NOW = Date.UTC(2026, 8, 1);

function judge(status, headers = {}, { body = 'middle of a book', start = 400 } = {}) {
  const asked = { start, length: 1000 - start, headers: { Range: `bytes=${start}-` } };
  return judgeReply({ status, url: '', headers, opening: Buffer.from(body, 'latin1') }, asked, BOOK, NOW);
}

const range = (text: string) => ({ 'content-range': `bytes ${text}` });
const length = (bytes: number) => ({ 'content-length': `${bytes}` });
const append = (skip: number) => ({ action: 'append', skip });
const problem = (problem: string) => ({ problem });
const PDF = { body: '%PDF-1.7' };
const PAGE = { body: '\xef\xbb\xbf\n<!DOCTYPE html>' };

test.each([
  ['the range asked for', judge(206, range('400-999/1000')), append(0)],
  ['a range of an unknown total', judge(206, range('400-499/*')), append(0)],
  ['an earlier range', judge(206, range('256-999/1000')), append(144)],
  ['a later range', judge(206, range('401-999/1000')), problem('bad_range')],
  ['a garbled range', judge(206, range('lots')), problem('bad_range')],
  [
    'more bytes than the range',
    judge(206, { ...range('400-499/1000'), ...length(150) }),
    problem('bad_range'),
  ],
  ['a range of another file', judge(206, range('400-1000/1001')), problem('file_changed')],
  ['a hidden range of the right length', judge(206, length(600)), append(0)],
  ['a hidden range of another length', judge(206, length(1000)), problem('bad_range')],
  ['a hidden range that starts the file again', judge(206, {}, PDF), problem('bad_range')],
  ['markup inside the book', judge(206, range('400-999/1000'), { body: '<?xml ' }), append(0)],
  ['the whole file', judge(200, length(1000), PDF), { action: 'replace' }],
  ['a whole file of another size', judge(200, length(900), PDF), problem('bad_range')],
  [
    'a first reply whose gzip is hidden',
    judge(200, length(900), { ...PDF, start: 0 }),
    { action: 'replace' },
  ],
  ['a page of the very size of the book', judge(200, length(1000), PAGE), problem('web_page')],
  ['a redirect that was not followed', judge(302), problem('bad_reply')],
  ['a cut range', judge(null, length(600)), append(0)],
  ['a cut whole file', judge(null, length(1000), PDF), append(400)],
  ['a cut body of no known length', judge(null), { action: 'discard' }],
  ['a cut page', judge(null, length(600), PAGE), { action: 'discard' }],
])('judges %s', (_name, verdict, expected) => {
  expect(verdict).toMatchObject(expected);
});

test.each([
  ['120', 120_000],
  [new Date(NOW + 45_000).toUTCString(), 45_000],
  [new Date(NOW - 45_000).toUTCString(), 0],
  ['soon', 0],
])('reads Retry-After: %s', (header, retryAfterMs) => {
  expect(judge(503, { 'retry-after': header }).detail).toEqual({ httpStatus: 503, retryAfterMs });
});
