const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) {
    return value.text;
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every interpolated value but its own results. Arrays are joined.
 *
 * @returns {{text: string}}
 */
export function html(literals, ...values) {
  return new Markup(
    literals.reduce((text, literal, index) => text + serializeValue(values[index - 1]) + literal),
  );
}
