export interface LicenceNotice {
  name: string;
  /** An SPDX licence expression. */
  licenceId: string;
  /** Empty when the package is published without a licence file. */
  text: string;
}

/** The content of `assets/licences.json`. */
export interface LicenceNotices {
  fonts: LicenceNotice[];
  libraries: LicenceNotice[];
}
