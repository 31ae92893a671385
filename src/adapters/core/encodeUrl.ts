/** A `%` that starts no escape sequence, or a character that RFC 3986 excludes from a query. */
const INVALID_CHARACTER_PATTERN = /%(?![\da-f]{2})|[^\w.~!$&'()*+,;=:@/?%-]/gi;

function encodeInvalidCharacters(component: string): string {
  return component.replace(INVALID_CHARACTER_PATTERN, encodeURIComponent);
}

/**
 * Returns `url` in RFC 3986 form, keeping its escape sequences. `URL` accepts characters such as
 * `|` and `[`. With one of them, Android's `java.net.URI` throws and iOS encodes each `%` again.
 */
export function encodeUrl(url: string): string {
  const parsedUrl = new URL(url);
  parsedUrl.pathname = encodeInvalidCharacters(parsedUrl.pathname);
  parsedUrl.search = encodeInvalidCharacters(parsedUrl.search);
  parsedUrl.hash = encodeInvalidCharacters(parsedUrl.hash.slice(1));
  return parsedUrl.href;
}
