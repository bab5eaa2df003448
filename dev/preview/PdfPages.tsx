import {getDocument, GlobalWorkerOptions} from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.mjs?url';
import {useEffect, useEffectEvent, useRef} from 'react';

GlobalWorkerOptions.workerSrc = workerUrl;

const drawPages = async (bytes: Uint8Array | undefined) => {
  // pdf.js takes the bytes it is given away from their owner.
  const pdf = await getDocument({data: bytes?.slice()}).promise;
  const canvases = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({scale: 2});
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    const canvasContext = canvas.getContext('2d');
    if (canvasContext) {
      await page.render({canvasContext, viewport}).promise;
    }
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
};

type Props = {bytes: Uint8Array | undefined; onError: () => void};

export const PdfPages = ({bytes, onError}: Props) => {
  const frame = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    drawPages(bytes).then(
      pages => frame.current?.replaceChildren(...pages),
      () => reportError(),
    );
  }, [bytes]);
  return <div ref={frame} className="pdf" />;
};
