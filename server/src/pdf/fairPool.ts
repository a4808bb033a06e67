/** Lends things out in turns. The account that holds fewest goes first, and none ever holds them all. */
export class FairPool<Item> {
  private readonly idle: Item[];
  private readonly holders: string[] = [];
  private readonly waiting: { account: string; give: (item: Item) => void }[] = [];

  constructor(readonly items: Item[]) {
    this.idle = [...items];
  }

  async borrow<Result>(account: string, use: (item: Item) => Promise<Result>): Promise<Result> {
    const item = await new Promise<Item>((give) => {
      this.waiting.push({ account, give });
      this.lend();
    });
    try {
      return await use(item);
    } finally {
      this.holders.splice(this.holders.indexOf(account), 1);
      this.idle.push(item);
      this.lend();
    }
  }

  private lend(): void {
    while (this.idle.length > 0) {
      const held = this.waiting.map(
        ({ account }) => this.holders.filter((other) => other === account).length,
      );
      const fewest = Math.min(...held);
      if (fewest >= this.items.length - 1) return;
      const { account, give } = this.waiting.splice(held.indexOf(fewest), 1)[0]!;
      this.holders.push(account);
      // The one last returned is the warmest.
      give(this.idle.pop()!);
    }
  }
}
