import { contentOf, sha256Of } from '@/test/host/content';
import { createFaultPlan } from '@/test/host/faultPlan';
import { textReply } from '@/test/host/reply';
import { mockPdf, mockRar } from './engines';

const ORIGIN = 'https://books.example';
const made = new Map();

function makeFile(id: string, edition: string, format: string, size: number, facts?: object) {
  const key = JSON.stringify([id, edition, format, size, facts]);
  if (!made.has(key)) {
    const pdf = mockPdf(size, key, facts);
    const file = format === 'rar' ? mockRar(pdf) : pdf;
    made.set(key, { pdf, file, sha256: sha256Of(file) });
  }
  return made.get(key);
}

/** The stand-in host's answers and faults, with no socket. */
export function createMinistry() {
  const records = new Map();
  const served = new Map();
  const pdfs = new Map<string, Buffer>();
  const plan = createFaultPlan();
  const requests = [];

  return {
    ...plan.controls,
    records,
    requests,
    requestsFor: (id: string) => requests.filter((request) => request.id === id),
    bytesSent: () => requests.reduce((sum, { bytesSent }) => sum + bytesSent, 0),
    /** The PDF that the file with this catalog hash is, or holds. */
    pdfOf: (sha256: string) => pdfs.get(sha256),
    catalog: () => ({ url: `${ORIGIN}/catalog.json`, body: JSON.stringify([...records.values()]) }),

    /** Publishing an id again replaces its file at the same address, unless `fileUrl` names another. */
    publish({ id, edition = '2024', format = 'pdf', size = 400_000, facts = undefined, ...fields }) {
      const { pdf, file, sha256 } = makeFile(id, edition, format, size, facts);
      const record = {
        ...{
          id,
          gradeId: '5',
          subject: 'Math',
          title: `Book ${id}`,
          edition,
          language: 'en',
          format,
          sha256,
        },
        fileUrl: `${ORIGIN}/${sha256Of(Buffer.from(id))}`,
        sizeBytes: file.length,
        ...fields,
      };
      served.delete(records.get(id)?.fileUrl);
      served.set(record.fileUrl, { id, content: contentOf(file), etag: `"${sha256}"` });
      records.set(id, record);
      pdfs.set(sha256, pdf);
      return record;
    },

    answer({ url, headers, background }) {
      const file = served.get(url);
      const log = { id: file?.id, headers, range: headers.Range, background, at: Date.now(), bytesSent: 0 };
      requests.push(log);
      const ask = { ...file, url: new URL(url), type: 'application/octet-stream', range: headers.Range };
      return { log, reply: file ? plan.answer(file.id, ask) : textReply(404, 'Not found') };
    },
  };
}
