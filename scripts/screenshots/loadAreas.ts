import {readdirSync} from 'node:fs';
import path from 'node:path';
import type {Scene, Scenes} from './Scene';

export interface Area {
  name: string;
  scenes: [name: string, scene: Scene][];
}

const scenesDirectory = path.join(__dirname, 'scenes');

/** Loads each file in `scenes/` as one area, keeping the scenes that match `filters`. */
export function loadAreas(filters: string[]): Area[] {
  const isSelected = (sceneId: string) =>
    filters.length === 0 || filters.some(filter => sceneId.includes(filter));

  const areas = readdirSync(scenesDirectory)
    .filter(fileName => fileName.endsWith('.ts'))
    .map(fileName => {
      const name = path.parse(fileName).name;
      const scenes: Scenes = require(path.join(scenesDirectory, name)).scenes;
      return {
        name,
        scenes: Object.entries(scenes).filter(([sceneName]) =>
          isSelected(`${name}/${sceneName}`),
        ),
      };
    })
    .filter(area => area.scenes.length > 0);
  if (areas.length === 0) {
    throw new Error(`No scene matches "${filters.join(' ')}".`);
  }
  return areas;
}
