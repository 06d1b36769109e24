// Copies one page into a new PDF: its size, its content, and the resources that the content names.
// The library's `copyPages` would bring along notes, shared resources and, through links, other
// pages.
import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFNull,
  PDFRawStream,
  PDFRef,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { bareIfJpeg } from './bareJpeg';

const names = (...list: string[]) => list.map((name) => PDFName.of(name));

const PAGE_KEYS = names('MediaBox', 'CropBox', 'Rotate', 'UserUnit', 'Group', 'Contents');
/**
 * Nothing under these keys is drawn, and they lead to metadata, originals or the rest of the file.
 */
const PRIVATE_KEYS = names(
  'Metadata',
  'PieceInfo',
  'LastModified',
  'Parent',
  'P',
  'Pg',
  'AF',
  'OC',
  'OPI',
  'Ref',
  'Alternates',
  'PTEX.FileName',
  'PTEX.InfoDict',
);
const RESOURCE_KINDS = names('Font', 'XObject', 'ExtGState', 'ColorSpace', 'Pattern', 'Shading');
const RESOURCES = PDFName.of('Resources');

const SLASH = 0x2f;
const ENDS_NAME = new Set([...'\0\t\n\f\r ()<>[]{}/%'].map((char) => char.charCodeAt(0)));
const LONGEST_NAME = 400;

/** Every name that a content stream mentions. */
function* namesIn(stream: PDFRawStream): Generator<PDFName> {
  const bytes = decodePDFRawStream(stream).decode();
  for (let start = bytes.indexOf(SLASH); start >= 0; start = bytes.indexOf(SLASH, start + 1)) {
    const limit = Math.min(bytes.length, start + LONGEST_NAME);
    let end = start + 1;
    while (end < limit && !ENDS_NAME.has(bytes[end] as number)) end += 1;
    yield PDFName.of(String.fromCharCode(...bytes.subarray(start + 1, end)));
  }
}

class PageCopier {
  private readonly copies = new Map<PDFRef, PDFRef>();

  constructor(
    private readonly source: PDFContext,
    private readonly target: PDFContext,
  ) {}

  copy(object: PDFObject): PDFObject {
    if (object instanceof PDFRef) return this.copies.get(object) ?? this.copyIndirect(object);
    if (object instanceof PDFArray)
      return this.target.obj(object.asArray().map((item) => this.copy(item)));
    if (object instanceof PDFDict) return this.copyDict(object, object);
    if (object instanceof PDFRawStream) {
      const { dict, contents } = bareIfJpeg(object);
      return PDFRawStream.of(this.copyDict(dict, object), contents);
    }
    return object;
  }

  /** Those of `resources` that `content` names, itself or through forms that share them. */
  copyResources(resources: PDFObject | undefined, content: PDFObject | undefined): PDFDict {
    const kept = this.target.obj({});
    const all = this.source.lookup(resources);
    if (!(all instanceof PDFDict)) return kept;

    const used = new Set(this.namesUsedBy(content));
    for (const name of used) {
      for (const kind of RESOURCE_KINDS) {
        const ofKind = all.lookup(kind);
        const resource = ofKind instanceof PDFDict && ofKind.get(name);
        if (!resource) continue;
        if (!kept.has(kind)) kept.set(kind, this.target.obj({}));
        kept.lookup(kind, PDFDict).set(name, this.copy(resource));
        if (this.borrowsResources(resource))
          for (const more of this.namesUsedBy(resource)) used.add(more);
      }
    }
    return kept;
  }

  private copyIndirect(ref: PDFRef): PDFRef {
    const copy = this.target.nextRef();
    this.copies.set(ref, copy);
    this.target.assign(copy, this.copy(this.source.lookup(ref) ?? PDFNull));
    return copy;
  }

  private copyDict(dict: PDFDict, owner: PDFObject): PDFDict {
    const copy = this.target.obj({});
    if (names('Page', 'Pages', 'Catalog').includes(dict.get(PDFName.Type) as PDFName)) return copy;
    for (const [key, value] of dict.entries()) {
      if (key === RESOURCES) copy.set(key, this.copyResources(value, owner));
      else if (!PRIVATE_KEYS.includes(key)) copy.set(key, this.copy(value));
    }
    return copy;
  }

  /** `content` is a stream, a list of streams, or a font whose glyphs are streams. */
  private namesUsedBy(content: PDFObject | undefined): PDFName[] {
    const object = this.source.lookup(content);
    const glyphs = object instanceof PDFDict && object.lookup(PDFName.of('CharProcs'));
    const listed = object instanceof PDFArray ? object.asArray() : [object];
    return (glyphs instanceof PDFDict ? glyphs.values() : listed).flatMap((item) => {
      const stream = this.source.lookup(item);
      return stream instanceof PDFRawStream ? [...new Set(namesIn(stream))] : [];
    });
  }

  private borrowsResources(resource: PDFObject): boolean {
    const object = this.source.lookup(resource);
    const dict = object instanceof PDFRawStream ? object.dict : object;
    if (!(dict instanceof PDFDict) || dict.has(RESOURCES)) return false;
    return names('Form', 'Type3').includes(dict.get(PDFName.of('Subtype')) as PDFName);
  }
}

export function openSource(bytes: Uint8Array): Promise<PDFDocument> {
  // The empty password opens files that are only locked against copying.
  return PDFDocument.load(bytes, { password: '', updateMetadata: false });
}

export async function cutPage(source: PDFDocument, page: number): Promise<Uint8Array> {
  const original = source.getPage(page - 1).node;
  const cut = await PDFDocument.create({ updateMetadata: false });
  const copier = new PageCopier(source.context, cut.context);
  const { node } = cut.addPage();
  for (const key of PAGE_KEYS) {
    const value = original.getInheritableAttribute(key);
    if (value) node.set(key, copier.copy(value));
  }
  const resources = original.getInheritableAttribute(RESOURCES);
  node.set(RESOURCES, copier.copyResources(resources, original.get(PDFName.Contents)));
  return cut.save({ updateFieldAppearances: false });
}
