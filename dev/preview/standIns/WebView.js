import { useEffect, useRef } from 'react';

/** An iframe. Its location is unreadable across origins, so the dev checkout posts each navigation. */
export function WebView({ source, onLoadEnd, onNavigationStateChange, 'aria-label': label }) {
  const iframeRef = useRef(null);

  useEffect(() => {
    function handleMessage(event) {
      if (event.source === iframeRef.current?.contentWindow && event.data?.type === 'navigation') {
        onNavigationStateChange({ url: event.data.url });
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onNavigationStateChange]);

  return (
    <iframe
      ref={iframeRef}
      title={label}
      src={source.uri}
      onLoad={onLoadEnd}
      style={{ flex: 1, border: 0 }}
    />
  );
}
