import { previewDocument } from '~/services/documentService';
import { writeFakeImage } from '~/test/fakes/fakeImageProcessor';
import { buildReportPhoto } from '~/test/support/builders';
import {
  createDocumentServices,
  previewJob,
  printHtml,
  printText,
} from '~/test/support/documentServices';
import type { Photo } from '~/types/photo';

const REPORT = { kind: 'report', language: 'en' } as const;

function buildPhotos(photoCount: number) {
  return Array.from({ length: photoCount }, (_, index) => buildReportPhoto(index));
}

async function createPhotoServices(photos: Photo[]) {
  const services = createDocumentServices({ photos });
  for (const { filePath, width, height } of photos) {
    const uri = services.repository.getFileUri(filePath);
    await writeFakeImage(services.fileSystem, uri, { width, height });
  }
  return services;
}

function getEmbeddedImages(html: string): { width: number; height: number }[] {
  return [...html.matchAll(/src="data:image\/jpeg;base64,([^"]*)"/g)].map(([, base64]) =>
    JSON.parse(atob(base64))
  );
}

test.each([
  ['letter', { width: 612, height: 792 }],
  ['a4', { width: 595, height: 842 }],
] as const)('prints on %s paper', async (paperSize, expected) => {
  const services = createDocumentServices({}, { paperSize });

  await previewJob(services);

  expect(services.printer.printJobs[0].pageLayout).toMatchObject(expected);
});

test('embeds the logo', async () => {
  const services = createDocumentServices({}, { logoPath: 'logo/logo.png' });
  await services.fileSystem.writeText(services.repository.getFileUri('logo/logo.png'), 'logo');

  expect(await printHtml(services)).toContain('src="data:image/png;base64,bG9nbw=="');
});

test('report-photo: embeds only the marked photo, upright and without a file URI', async () => {
  const services = await createPhotoServices([
    buildReportPhoto(0, { width: 1536, height: 2048 }),
    buildReportPhoto(1, { includeInReport: false }),
  ]);

  const html = await printHtml(services, REPORT);

  expect(getEmbeddedImages(html)).toEqual([{ width: 768, height: 1024 }]);
  expect(html).not.toContain('file:');
});

test('a report without a marked photo has no photo section', async () => {
  const services = await createPhotoServices([buildReportPhoto(0, { includeInReport: false })]);

  expect(await printText(services, REPORT)).not.toContain('Photos');
});

test('prints the stage and caption of a photo', async () => {
  const photo = buildReportPhoto(0, { stage: 'before', caption: 'Corroded element' });

  expect(await printText(await createPhotoServices([photo]), REPORT)).toContain(
    'Photos Before Corroded element'
  );
});

test('prints a placeholder for a photo whose file is missing', async () => {
  const services = createDocumentServices({ photos: buildPhotos(1) });

  expect(await printText(services, REPORT)).toContain('Photo unavailable');
});

test('names the photo that cannot be decoded', async () => {
  const photos = buildPhotos(2);
  const services = await createPhotoServices(photos);
  await services.fileSystem.writeText(services.repository.getFileUri(photos[1].filePath), 'text');

  await expect(previewJob(services, REPORT)).rejects.toMatchObject({
    translationKey: 'documents.errors.photoFailed',
    translationParams: { position: 2 },
  });
});

test('encodes one photo at a time, and reports progress between them', async () => {
  const services = await createPhotoServices(buildPhotos(2));
  const events: (string | number)[] = [];
  const { encodeImage } = services.imageProcessor;
  services.imageProcessor.encodeImage = async (uri, encoding) => {
    events.push('start');
    const image = await encodeImage(uri, encoding);
    events.push('end');
    return image;
  };

  await previewDocument(services, 'job-1', REPORT, {
    onProgress: ({ processedPhotoCount }) => events.push(processedPhotoCount),
  });

  expect(events).toEqual([0, 'start', 'end', 1, 'start', 'end', 2]);
});

test('an abort stops before the printer is called', async () => {
  const services = await createPhotoServices(buildPhotos(3));
  const controller = new AbortController();

  await expect(
    previewDocument(services, 'job-1', REPORT, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    })
  ).rejects.toThrow('aborted');

  expect(services.printer.printJobs).toEqual([]);
});

test('leaves only the PDF in the cache', async () => {
  const services = await createPhotoServices(buildPhotos(3));

  await previewJob(services, REPORT);

  expect(services.fileSystem.listFiles(services.fileSystem.cacheDirectoryUri)).toEqual([
    expect.stringMatching(/preview\.pdf$/),
  ]);
});

test.each([0.5, 3])(
  'forty photos stay within 10 MB when the PDF writer stores %d bytes per pixel',
  async (bytesPerPixel) => {
    const services = await createPhotoServices(buildPhotos(40));
    services.printer.printToFile = async (html) => {
      const pixelCount = getEmbeddedImages(html).reduce(
        (sum, { width, height }) => sum + width * height,
        0
      );
      const uri = `${services.fileSystem.cacheDirectoryUri}/print.pdf`;
      services.fileSystem.writeBytes(uri, new Uint8Array(pixelCount * bytesPerPixel));
      return uri;
    };

    const { pdfUri } = await previewJob(services, REPORT);

    expect(await services.fileSystem.getFileSize(pdfUri)).toBeLessThanOrEqual(10_000_000);
  }
);
