// The words of an import's report: why a row was left out, and what was mended in the rows that were kept.
import { CITY_RADIUS_KM } from "#core";
import { READ_LIMITS } from "./limits.js";

export const SKIP_REASONS = {
  broken_row: "the row is not a listing that can be read",
  no_title: "it has no title",
  no_date: "it has no start date",
  bad_date: "a date cannot be read, or does not exist",
  month_first: "the file writes its dates month first; write them day first, or as YYYY-MM-DD",
  ends_before_start: "it ends before it starts",
  bad_rule: "its rule of recurrence cannot be read, or repeats too often",
  too_many_dates: `it has more than ${READ_LIMITS.datesPerListing} dates`,
  private: "the calendar marks it as private",
  online: "it is online, with no street address",
  too_far: `it lies more than ${CITY_RADIUS_KM} km from the city's centre`,
  repeated: "an earlier row has the same id and date",
};

/** These rows were understood. Every other reason means that the row is faulty. */
export const SOUND_SKIPS = ["private", "online", "too_far", "repeated"];

export const NOTE_KINDS = {
  ended: "already over, and left out",
  no_dates: `repeating, with no date in the next ${READ_LIMITS.recurrenceDays} days`,
  cancelled: "cancelled or postponed, says the source",
  time_from_text: "given the one time that the text states",
  coordinates_dropped: "kept without coordinates, which were unreadable, 0,0 or outside Italy",
  link_dropped: "kept without a link, which was not an http or https address",
  contacts_removed: "cleared of e-mail addresses or phone numbers",
  text_cut: "cut to the longest title or description allowed",
  unknown_status: "kept as active, with a status that is not a known word",
  unknown_column: "columns ignored, since the format has no such name",
  schedule_line_ignored: "schedule lines ignored, since they could not be read",
  unknown_zone: "read as Italian time, since the time zone is unknown",
};

const LONGEST_DETAIL = 160;

/** Thrown to leave one row out. `detail` names the value at fault. It is no Error, whose stack would cost more than the row. */
export class Skip {
  constructor(reason, detail = "") {
    this.reason = reason;
    // The report goes to a terminal, which would obey a feed's control characters.
    this.detail = detail.slice(0, LONGEST_DETAIL).replace(/[\p{Cc}\p{Cf}]+/gu, " ");
  }
}
