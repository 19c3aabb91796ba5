import type { PdfPrinter, PdfRequest } from '@/device/pdfPrinter';
import type { FakeFileStore } from './fakeFileStore';

export class FakePdfPrinter implements PdfPrinter {
  readonly requests: PdfRequest[] = [];

  constructor(private readonly files: FakeFileStore) {}

  async printPdf(request: PdfRequest): Promise<void> {
    this.requests.push(request);
    await this.files.writeText(request.destination, `%PDF ${request.html}`);
  }
}
