import type { PdfDocument } from './document';
import { drawDocument } from './draw';
import { FONT_FILES, sharedFont } from './fonts';

const fonts = { regular: sharedFont(FONT_FILES.regular), bold: sharedFont(FONT_FILES.bold) };

export default (document: PdfDocument) => drawDocument(document, fonts);
