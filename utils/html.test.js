import { html } from './html';

test('escapes interpolated text', () => {
  expect(html`<p>${`<b a="1">'&`}</p>`.text).toBe('<p>&lt;b a=&quot;1&quot;&gt;&#39;&amp;</p>');
});

test('joins nested markup without escaping it twice', () => {
  const items = ['&', 0].map((value) => html`<b>${value}</b>`);

  expect(html`<p>${items}</p>`.text).toBe('<p><b>&amp;</b><b>0</b></p>');
});
