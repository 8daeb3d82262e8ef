import { serveSite } from './site';

void serveSite(process.argv[2], Number(process.env.PORT ?? 4100)).then(({ url }) =>
  console.log(`Batch Log is at ${url}`),
);
