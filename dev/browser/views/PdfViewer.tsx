import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { PdfViewerProps } from '../../../services/views';
import { LIFT } from '../../../theme/shape';
import type { DrawnPage } from './drawPdf';

export function PdfViewer({ uri, label, onPressLink, onError }: PdfViewerProps): ReactElement {
  const [drawn, setDrawn] = useState<{ uri: string; pages: DrawnPage[] }>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let current = true;
    import('./drawPdf')
      .then(({ drawPdf }) => drawPdf(uri))
      .then(pages => current && setDrawn({ uri, pages }))
      .catch(() => current && reportError());
    return () => {
      current = false;
    };
  }, [uri]);

  return (
    <div className="relative min-h-0 flex-1">
      <div
        role="document"
        aria-label={label}
        aria-busy={drawn?.uri !== uri}
        tabIndex={0}
        className="absolute inset-0 flex flex-col gap-3 overflow-y-auto"
      >
        {drawn?.pages.map(({ picture, text, links }, page) => (
          <div key={page} className="relative" style={LIFT.resting}>
            <img src={picture} alt={`Page ${page + 1}: ${text}`} className="block w-full" />
            {links.map(({ url, box }, link) => (
              <a
                key={link}
                href={url}
                aria-label={url}
                className="absolute"
                style={box}
                onClick={event => {
                  event.preventDefault();
                  onPressLink(url);
                }}
              />
            ))}
          </div>
        ))}
      </div>
    </div>
  );
}
