export const graduation = {
  graduation: { title: 'Graduation' }
}
