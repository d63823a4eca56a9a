export const graduationScenes = {}
