/** `html` is a whole document. The printer chooses the paper and the margins. `name` ends in `.pdf`. */
export type Printout = { name: string; html: string };

export type Printer = {
  /** Shares a PDF, or opens the print dialog in a browser. */
  print(printout: Printout): Promise<void>;
};
