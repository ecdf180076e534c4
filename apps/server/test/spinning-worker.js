export default function runTask({ task }) {
  while (task === 'spin');
  return task;
}
