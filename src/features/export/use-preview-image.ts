import { useEffect, useState } from 'react';

import { enqueueRender, type RenderControl } from '@/rendering/piece/render-queue';

/** Resolves to a PNG in base64. */
export type RenderPage = (pageIndex: number, pixelRatio: number, control: RenderControl) => Promise<string>;

interface PreviewImage {
  /** The latest finished PNG, which stays while the next one is drawn. */
  base64: string | null;
  status: 'loading' | 'ready' | 'failed';
}

interface RenderResult {
  renderPage: RenderPage;
  pageIndex: number;
  /** Null if the render failed. */
  base64: string | null;
}

/** Draws the page again whenever an argument changes. A `pixelRatio` of 0 means that the view is not measured yet. */
export function usePreviewImage(renderPage: RenderPage, pageIndex: number, pixelRatio: number): PreviewImage {
  const [result, setResult] = useState<RenderResult | null>(null);

  useEffect(() => {
    if (pixelRatio <= 0) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    void enqueueRender(signal, () => renderPage(pageIndex, pixelRatio, { signal }))
      .catch(() => null)
      .then((base64) => {
        if (!signal.aborted) setResult({ renderPage, pageIndex, base64 });
      });
    return () => controller.abort();
  }, [renderPage, pageIndex, pixelRatio]);

  if (result?.renderPage !== renderPage || result.pageIndex !== pageIndex) {
    return { base64: result?.base64 ?? null, status: 'loading' };
  }
  return { base64: result.base64, status: result.base64 ? 'ready' : 'failed' };
}
