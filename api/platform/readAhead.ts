/** Has the next page on its way while the caller works on one. */
export async function* readAhead<Page>(pages: AsyncIterator<Page>): AsyncGenerator<Page> {
  for (let page = await pages.next(); !page.done;) {
    const coming = pages.next();
    // A failure must wait for its turn, and is of no interest if the caller stops first.
    coming.catch(() => {});
    yield page.value;
    page = await coming;
  }
}
