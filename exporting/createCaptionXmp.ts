import {
  type CaptionFields,
  formatCaption,
  formatDimensions,
} from '../catalog/captions';
import type {WorkFields} from '../catalog/types';

/** XML 1.0 cannot represent these, even as character references. */
const INVALID_XML_CHARACTERS = /[\p{Cc}\p{Cs}\ufffe\uffff]/gu;

function escapeXml(text: string): string {
  return text
    .replace(INVALID_XML_CHARACTERS, ' ')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

function formatAlternatives(text: string): string {
  return `<rdf:Alt><rdf:li xml:lang="x-default">${escapeXml(text)}</rdf:li></rdf:Alt>`;
}

function formatSequence(text: string): string {
  return `<rdf:Seq><rdf:li>${escapeXml(text)}</rdf:li></rdf:Seq>`;
}

function formatProperty(
  name: string,
  value: string | number | null,
  formatValue = escapeXml,
): string {
  return value ? `<${name}>${formatValue(String(value))}</${name}>` : '';
}

/** Returns an XMP packet with the caption in Dublin Core and in IPTC's ArtworkOrObject structure. */
export function createCaptionXmp(
  work: CaptionFields & Pick<WorkFields, 'inventoryNumber'>,
): string {
  const physicalDescription = [work.medium, formatDimensions(work)]
    .filter(Boolean)
    .join(', ');
  return [
    '<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>',
    '<x:xmpmeta xmlns:x="adobe:ns:meta/">',
    '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">',
    '<rdf:Description rdf:about=""',
    ' xmlns:dc="http://purl.org/dc/elements/1.1/"',
    ' xmlns:Iptc4xmpExt="http://iptc.org/std/Iptc4xmpExt/2008-02-29/">',
    formatProperty('dc:title', work.title, formatAlternatives),
    formatProperty('dc:creator', work.artist, formatSequence),
    formatProperty('dc:description', formatCaption(work), formatAlternatives),
    '<Iptc4xmpExt:ArtworkOrObject><rdf:Bag><rdf:li rdf:parseType="Resource">',
    formatProperty('Iptc4xmpExt:AOTitle', work.title, formatAlternatives),
    formatProperty('Iptc4xmpExt:AOCreator', work.artist, formatSequence),
    formatProperty('Iptc4xmpExt:AODateCreated', work.year),
    formatProperty(
      'Iptc4xmpExt:AOPhysicalDescription',
      physicalDescription,
      formatAlternatives,
    ),
    formatProperty('Iptc4xmpExt:AOSourceInvNo', work.inventoryNumber),
    '</rdf:li></rdf:Bag></Iptc4xmpExt:ArtworkOrObject>',
    '</rdf:Description>',
    '</rdf:RDF>',
    '</x:xmpmeta>',
    '<?xpacket end="r"?>',
  ]
    .filter(Boolean)
    .join('\n');
}
