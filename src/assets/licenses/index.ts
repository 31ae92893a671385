import licenseList from './licenseList.json';

export interface Library {
  /** The library's name. */
  id: string;
  license: string;
  /** Libraries share most paragraphs of their licence texts, so each is stored once. */
  paragraphIndexes: number[];
}

/** The third-party libraries in the app. `npm run generate:licenses` writes the list. */
export const LIBRARIES: Library[] = licenseList.libraries;

export function getLicenseParagraphs({ paragraphIndexes }: Library): string[] {
  return paragraphIndexes.flatMap(index => licenseList.paragraphs[index] ?? []);
}
