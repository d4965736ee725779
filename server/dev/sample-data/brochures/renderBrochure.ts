import {readFileSync} from 'node:fs';
import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type {SampleModel} from '../catalogue/readSampleModels.js';

type Document = PDFKit.PDFDocument;
type TableRow = [label: string, value: string];

/** A5, so that the text is legible on a phone without zooming. */
const PAGE = {width: 420, height: 595, margin: 30};
const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
const COVER_IMAGE_HEIGHT = (PAGE.width * 10) / 16;
const HEADER_HEIGHT = 62;
const ROW_HEIGHT = 21;
const SUBHEADING_HEIGHT = 34;

const NAVY = '#081041';
const YELLOW = '#FED428';
const WHITE = '#FFFFFF';
const LIGHT_GREY = '#F0F2F8';
const MID_GREY = '#B9BFD9';
const DARK_GREY = '#4A5170';

const NO_BREAK_SPACE = '\u00a0';

const DISCLAIMER =
  'Sample brochure by Pahiya, not issued by the manufacturer. Figures are approximate and pictures are illustrations.';

const regularFont = readFont('Poppins-Regular.ttf');
const boldFont = readFont('Poppins-SemiBold.ttf');
const rupeeFormat = new Intl.NumberFormat('en-IN', {
  style: 'currency',
  currency: 'INR',
  maximumFractionDigits: 0,
});

export function renderBrochure(
  model: SampleModel,
  coverJpeg: Buffer,
): Promise<Buffer> {
  const document = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    info: {Title: `${model.brand.name} ${model.name} brochure`},
  });
  document.registerFont('regular', regularFont).registerFont('bold', boldFont);
  drawCover(document, model, coverJpeg);
  drawOverview(document, model);
  drawSpecs(document, model);
  document.end();
  return buffer(document);
}

function drawCover(
  document: Document,
  model: SampleModel,
  coverJpeg: Buffer,
): void {
  const prices = model.variants.map(variant => variant.exShowroomPrice);
  document.rect(0, 0, PAGE.width, PAGE.height).fill(NAVY);
  document.image(coverJpeg, 0, 0, {width: PAGE.width});
  document.rect(0, COVER_IMAGE_HEIGHT, PAGE.width, 5).fill(YELLOW);
  document.y = COVER_IMAGE_HEIGHT + 36;
  drawText(document, model.brand.name.toUpperCase(), 'bold', 13, YELLOW);
  drawText(document, model.name, 'bold', 31, WHITE);
  drawText(document, model.verdict, 'regular', 13, MID_GREY);
  document.y = PAGE.height - 125;
  drawText(document, 'Ex-showroom, from', 'regular', 11, MID_GREY);
  drawText(
    document,
    rupeeFormat.format(Math.min(...prices)),
    'bold',
    24,
    YELLOW,
  );
  document.y = PAGE.height - 45;
  drawText(document, DISCLAIMER, 'regular', 8, MID_GREY);
}

function drawOverview(document: Document, model: SampleModel): void {
  addPage(document, `Meet the ${model.name}`);
  drawSubheading(document, 'Highlights');
  for (const highlight of model.pros) {
    document.circle(PAGE.margin + 4, document.y + 9, 4).fill(YELLOW);
    drawText(document, highlight, 'regular', 12, DARK_GREY, 16);
    document.y += 4;
  }
  drawTable(
    document,
    'Variants and ex-showroom prices',
    model.variants.map(variant => [
      variant.name,
      rupeeFormat.format(variant.exShowroomPrice),
    ]),
  );
  drawTable(
    document,
    'Engines and motors',
    Object.entries(model.powertrains).map(([name, powertrain]) => [
      name.replace('cng', 'CNG').replace(/^./, letter => letter.toUpperCase()),
      powertrain.fuel === 'electric'
        ? `${powertrain.motorKw} kW, ${powertrain.rangeKm} km range`
        : `${powertrain.powerBhp} bhp, ${powertrain.torqueNm} Nm`,
    ]),
  );
  drawSubheading(document, 'Colours');
  const colourNames = Object.keys(model.colours)
    .map(name => name.replaceAll(' ', NO_BREAK_SPACE))
    .join(', ');
  drawText(document, colourNames, 'regular', 11, DARK_GREY);
}

function drawSpecs(document: Document, model: SampleModel): void {
  const topVariant = model.variants.reduce((top, variant) =>
    variant.exShowroomPrice > top.exShowroomPrice ? variant : top,
  );
  const title = `Specifications: ${topVariant.name}`;
  addPage(document, title);
  for (const [group, specs] of Object.entries(topVariant.specs)) {
    const tableHeight = SUBHEADING_HEIGHT + specs.length * ROW_HEIGHT;
    if (document.y + tableHeight > PAGE.height - PAGE.margin) {
      addPage(document, title);
    }
    drawTable(
      document,
      group,
      specs.map(({label, value, unit}) => [label, `${value} ${unit}`.trim()]),
    );
  }
}

function addPage(document: Document, title: string): void {
  document.addPage();
  document.rect(0, 0, PAGE.width, HEADER_HEIGHT).fill(NAVY);
  document.rect(0, HEADER_HEIGHT, PAGE.width, 3).fill(YELLOW);
  document.y = 20;
  drawText(document, title, 'bold', 16, WHITE);
  document.y = HEADER_HEIGHT + 8;
}

function drawTable(document: Document, title: string, rows: TableRow[]): void {
  drawSubheading(document, title);
  rows.forEach(([label, value], index) => {
    const top = document.y;
    document
      .rect(PAGE.margin, top, CONTENT_WIDTH, ROW_HEIGHT)
      .fill(index % 2 === 0 ? LIGHT_GREY : WHITE);
    document.y = top + 3;
    drawText(document, label, 'regular', 10.5, DARK_GREY, 8);
    document
      .font('bold')
      .fillColor(NAVY)
      .text(value, PAGE.margin, top + 3, {
        width: CONTENT_WIDTH - 8,
        align: 'right',
      });
    document.y = top + ROW_HEIGHT;
  });
}

function drawSubheading(document: Document, title: string): void {
  const top = document.y;
  document.y = top + 11;
  drawText(document, title, 'bold', 13, NAVY);
  document.y = top + SUBHEADING_HEIGHT;
}

/** Draws at `document.y` and moves it below the text. */
function drawText(
  document: Document,
  text: string,
  font: 'regular' | 'bold',
  fontSize: number,
  colour: string,
  indent = 0,
): void {
  document
    .font(font)
    .fontSize(fontSize)
    .fillColor(colour)
    .text(text, PAGE.margin + indent, document.y, {
      width: CONTENT_WIDTH - indent,
    });
}

/** pdfkit's built-in fonts have no ₹. */
function readFont(fileName: string): Buffer {
  return readFileSync(new URL(`fonts/${fileName}`, import.meta.url));
}
