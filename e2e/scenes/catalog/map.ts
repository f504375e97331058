import { overrideFields } from '../routes';
import type { Scene, Step, Translations } from '../scene';
import { clickElement, matchPrefix, pressButton, searchFor, waitForElement } from '../steps';

const panMap: Step = (page) => page.getByRole('application').press('ArrowLeft');

export function listMapScenes(text: Translations): Scene[] {
  const map = [clickElement('tab', text.tabs.Map)];
  const storeCount = matchPrefix(text.map.storeCount_other);
  const goodsFilter = [...map, searchFor('bear'), pressButton(/^tiny bear/)];

  const scenes: Scene[] = [
    { name: 'map', steps: map, dataPath: /^\/stores$/ },
    { name: 'map-list', steps: [...map, pressButton(storeCount)], hasFixedText: true },
    {
      name: 'map-panned',
      steps: [
        ...map,
        waitForElement('button', storeCount),
        panMap,
        waitForElement('button', text.map.searchArea),
      ],
      hasFixedText: true,
    },
    {
      name: 'map-zoom-in',
      routes: [overrideFields(/^\/stores$/, { hasMore: true })],
      steps: [...map, clickElement('checkbox', text.categories.capsule_toys)],
      hasFixedText: true,
    },
    { name: 'map-location-denied', path: '/?location=denied', steps: map, hasFixedText: true },
    {
      name: 'map-location-unavailable',
      path: '/?location=unavailable',
      steps: map,
      hasFixedText: true,
    },
    {
      name: 'map-location-approximate',
      path: '/?location=approximate',
      steps: map,
      hasFixedText: true,
    },
    { name: 'map-suggestions', steps: [...map, searchFor('h')], dataPath: /^\/(places|goods)$/ },
    { name: 'map-goods', steps: goodsFilter },
    {
      name: 'map-goods-elsewhere',
      routes: [overrideFields(/^\/stores$/, { items: [] })],
      steps: goodsFilter,
      hasFixedText: true,
    },
  ];
  return scenes.map((scene) => ({ ...scene, hasMap: true }));
}
