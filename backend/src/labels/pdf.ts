import PDFDocument from 'pdfkit';
import { layOut, LINE_HEIGHT, type Label } from './layout';
import { cornerOf, type Stock } from './stock';

const points = (millimetres: number): number => (millimetres * 72) / 25.4;

function draw(pdf: PDFKit.PDFDocument, label: Label, stock: Stock, place: number): void {
  const { qr, symbol, text } = layOut(label, stock.label);
  const corner = cornerOf(stock, place);
  pdf.save().translate(points(corner.x), points(corner.y));

  pdf.save().translate(points(symbol.x), points(symbol.y));
  pdf.scale(points(symbol.side) / qr.side);
  // Filled as one shape, which leaves no hairlines between the rows.
  pdf.addContent(qr.bars.map(({ x, y, length }) => `${x} ${y} ${length} 1 re`).join('\n'));
  pdf.fill('black').restore();

  let codeLeft = label.code.length;
  text.lines.forEach((line, row) => {
    const y = text.y + (row + 0.5) * text.fontSize * LINE_HEIGHT;
    pdf.font(codeLeft > 0 ? 'Courier-Bold' : 'Courier').fontSize(points(text.fontSize));
    pdf.text(line, points(text.x), points(y), { lineBreak: false, baseline: 'middle' });
    codeLeft -= line.length;
  });
  pdf.restore();
}

export function labelsPdf(labels: readonly Label[], stock: Stock): PDFKit.PDFDocument {
  const size = [points(stock.page.width), points(stock.page.height)];
  const pdf = new PDFDocument({ autoFirstPage: false, info: { Title: 'Labels' } });
  labels.forEach((label, index) => {
    const place = index % (stock.columns * stock.rows);
    if (place === 0) pdf.addPage({ size, margin: 0 });
    draw(pdf, label, stock, place);
  });
  pdf.end();
  return pdf;
}
