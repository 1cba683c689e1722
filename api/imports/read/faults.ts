import { FileError } from '@/domain/imports/limits';

const LONGEST_DETAIL = 160;

export function damaged(format: string, detail: string): FileError {
  return new FileError(
    `The ${format} is damaged or incomplete (${detail.slice(0, LONGEST_DETAIL)}). Save or download it again.`,
  );
}

/** No content can make a name undefined, a module go missing or a system call fail. */
function isOurOwn({ name, code = '', syscall }: NodeJS.ErrnoException): boolean {
  return name === 'ReferenceError' || syscall !== undefined || /MODULE|REQUIRE/.test(code);
}

/**
 * Wraps one call of a parser, whose complaint becomes a message that names the format. Keep everything else outside
 * it, so that a fault of ours is logged and answered as one.
 */
export async function parsing<Result>(format: string, parse: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await parse();
  } catch (error) {
    if (error instanceof FileError || isOurOwn(error as Error)) throw error;
    throw damaged(format, (error as Error).message);
  }
}
