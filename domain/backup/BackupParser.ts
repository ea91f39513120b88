import { JSONParser, type ParsedElementInfo } from "@streamparser/json";

import { BACKUP_MESSAGES, BackupError } from "./errors";
import { BACKUP_FORMAT, BACKUP_VERSION, type BackupDocument, backupDocumentSchema } from "./format";
import { TrackCollector } from "./TrackCollector";
import { validateDocument } from "./validation";

const CLOSING_BRACE = "}".charCodeAt(0);
const SECTION_PATHS = Object.keys(backupDocumentSchema.shape).map((key) => `$.${key}`);

/** Parses a backup file chunk by chunk. Both methods throw a BackupError to refuse the file. */
export class BackupParser {
  readonly tracks = new TrackCollector();
  private readonly sections: Record<string, unknown> = {};
  private readonly jsonParser = new JSONParser({
    paths: [...SECTION_PATHS, "$.trackPoints.*"],
    keepStack: false,
  });

  constructor() {
    this.jsonParser.onValue = (element) => this.collectElement(element);
  }

  parseChunk(bytes: Uint8Array): void {
    try {
      this.consumeBytes(bytes);
    } catch {
      this.rejectMalformedJson();
    }
    this.assertSupportedFormat();
  }

  finishDocument(): BackupDocument {
    if (!this.jsonParser.isEnded) this.rejectMalformedJson();
    if (this.sections.format !== BACKUP_FORMAT) throw new BackupError(BACKUP_MESSAGES.notBackup);
    const document = validateDocument(this.sections);
    this.tracks.assertValid(document.trips);
    return document;
  }

  /** Points are nearly all of a file, and JSON.parse is several times faster than streaming them. */
  private consumeBytes(bytes: Uint8Array): void {
    const middleStart = bytes.indexOf(CLOSING_BRACE) + 1;
    const middleEnd = bytes.lastIndexOf(CLOSING_BRACE) + 1;
    const previousPointCount = this.tracks.pointCount;
    this.jsonParser.write(bytes.subarray(0, middleStart));

    const isAfterPoint = this.tracks.pointCount > previousPointCount;
    const points = isAfterPoint
      ? parseArrayContinuation(bytes.subarray(middleStart, middleEnd))
      : null;
    points?.forEach((point) => this.tracks.addPoint(point));
    this.jsonParser.write(bytes.subarray(points ? middleEnd : middleStart));
  }

  private collectElement({ key, value, parent, stack }: ParsedElementInfo): void {
    if (stack.length === 1) {
      this.sections[String(key)] = value;
    } else if (Array.isArray(parent)) {
      this.tracks.addPoint(value);
      parent.pop();
    }
  }

  /** The format and version can appear in any key order, so either may still be unknown. */
  private assertSupportedFormat(): void {
    const { format, version } = this.sections;
    if (format === undefined) return;
    if (format !== BACKUP_FORMAT) throw new BackupError(BACKUP_MESSAGES.notBackup);
    if (typeof version === "number" && version > BACKUP_VERSION) {
      throw new BackupError(BACKUP_MESSAGES.newerVersion);
    }
  }

  private rejectMalformedJson(): never {
    this.assertSupportedFormat();
    const hasBackupContent = Object.keys(this.sections).length > 0 || this.tracks.pointCount > 0;
    throw new BackupError(hasBackupContent ? BACKUP_MESSAGES.damaged : BACKUP_MESSAGES.notBackup);
  }
}

/** Parses `bytes` of the form `,{...},{...}`. Returns null unless they are whole array elements. */
function parseArrayContinuation(bytes: Uint8Array): unknown[] | null {
  try {
    const text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
    return JSON.parse(`[null${text}]`).slice(1);
  } catch {
    return null;
  }
}
