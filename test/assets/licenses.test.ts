import licenses from '~/assets/licenses.json';
import packageJson from '~/package.json';

test('every production dependency has a notice; `npm run generate:licenses` adds one', () => {
  const names = licenses.entries.map(({ name }) => name);

  expect(Object.keys(packageJson.dependencies).filter((name) => !names.includes(name))).toEqual([]);
});
