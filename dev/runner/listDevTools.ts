import serverManifest from '../../server/package.json';

export interface DevTool {
  name: string;
  command: string;
  port: number;
  /** The environment variable that the tool reads its port from. */
  portVariable: string;
}

/** The processes that `npm run dev` starts beside the server. */
export function listDevTools(): DevTool[] {
  const tools = [
    {
      name: 'Preview',
      command: 'npm run --silent preview -- --logLevel warn',
      portVariable: 'PREVIEW_PORT',
      defaultPort: 5173,
    },
    {
      name: 'Metro',
      command: 'npm run --silent start -- --no-interactive',
      portVariable: 'RCT_METRO_PORT',
      defaultPort: 8081,
    },
  ];
  if ('dev:console' in serverManifest.scripts) {
    tools.push({
      name: 'Console',
      command: 'npm run --silent dev:console --prefix server',
      portVariable: 'CONSOLE_PORT',
      defaultPort: 5174,
    });
  }
  return tools.map(({defaultPort, ...tool}) => ({
    ...tool,
    port: Number(process.env[tool.portVariable] ?? defaultPort),
  }));
}
