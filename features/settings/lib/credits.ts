/** Works that reach the app from inside a package or over the web, so no package's licence file covers them. */
export const CREDITS = [
  {
    name: 'UnRAR',
    licence: '© Alexander Roshal, UnRAR licence',
    // The licence requires this paragraph word for word.
    text: 'UnRAR source code may be used in any software to handle RAR archives without limitations free of charge, but cannot be used to develop RAR (WinRAR) compatible archiver and to re-create RAR compression algorithm, which is proprietary. Distribution of modified UnRAR source code in separate form or as a part of other software is permitted, provided that full text of this paragraph, starting from "UnRAR source code" words, is included in license, or in documentation if license is not available, and in source code comments of resulting package.',
  },
  {
    name: 'PhET Interactive Simulations',
    licence: '© University of Colorado Boulder',
    text: 'The simulations are made by PhET and load from its site. Its terms are at phet.colorado.edu/en/licensing.',
  },
  {
    name: 'PDFium',
    licence: '© The PDFium Authors, BSD-3-Clause',
    text: 'Opens books and reads their text. The full licence is under @embedpdf/pdfium below.',
  },
  { name: 'Skia', licence: '© Google, BSD-3-Clause', text: 'Draws ink and snapshots. See skia.org.' },
  { name: 'Feather', licence: '© Cole Bemis, MIT', text: 'The line icons. See feathericons.com.' },
];
