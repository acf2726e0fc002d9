import { startStaticServer } from './startStaticServer';

void startStaticServer('dist', Number(process.env.PORT ?? 4173)).then(({ url }) =>
  console.log(`Serving dist/ at ${url}`)
);
