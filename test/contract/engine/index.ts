import { extractor } from './extractor';
import { pdfEngine } from './pdfEngine';

export const suites = { extractor, 'PDF engine': pdfEngine };
