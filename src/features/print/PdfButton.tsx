export function PdfButton() {
  return null;
}
