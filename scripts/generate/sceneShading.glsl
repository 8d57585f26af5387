// Ray-marches sceneGeometry.glsl with soft shadows, ambient occlusion and two reflections.

uniform vec2 resolution;
out vec4 outputColor;

const vec3 LIGHT_DIRECTION = normalize(vec3(-0.64, 0.62, 0.46));
const float MAX_DISTANCE = 13.0;

struct Material {
  vec3 albedo;
  vec3 reflectance;
  float gloss;
};

// Quasi-random: successive multiples of irrational numbers, mixed between the axes.
vec3 hashCell(vec3 cell) {
  vec3 value = fract(cell.yzx * 0.7548777 + cell.zxy * 0.5698403 + cell * 0.3819660);
  return fract(value * 37.0 * (value.yzx + 7.3) * (value.zxy + 3.1));
}

vec3 sampleNoise(vec3 point) {
  vec3 cell = floor(point), weight = smoothstep(0.0, 1.0, fract(point)), sum = vec3(0.0);
  for (int index = 0; index < 8; index++) {
    vec3 corner = vec3(index & 1, (index >> 1) & 1, index >> 2);
    vec3 factors = mix(1.0 - weight, weight, corner);
    sum += hashCell(cell + corner) * factors.x * factors.y * factors.z;
  }
  return sum - 0.5;
}

vec3 sampleTerrazzo(vec2 point) {
  vec3 color = vec3(0.022, 0.05, 0.06);
  for (float scale = 34.0; scale > 8.0; scale *= 0.56) {
    vec2 grid = point * createRotation(scale) * scale;
    vec3 random = hashCell(vec3(floor(grid), scale));
    vec2 chip = (fract(grid) - 0.35 - 0.3 * random.xy) * createRotation(TAU * random.z);
    float outline = max(max(abs(chip.x) + 0.5 * chip.y, abs(chip.y)), 0.8 * (chip.x - chip.y));
    vec3 chipColor = random.x < 0.7 ? vec3(0.05, 0.095, 0.1) : vec3(0.13, 0.09, 0.06);
    if (outline < 0.45 * random.y - 0.2) color = chipColor;
  }
  return color;
}

Material getMaterial(float id, vec3 point) {
  vec3 dielectric = vec3(0.045);
  if (id == WALL) return Material(vec3(0.6, 0.22, 0.165), dielectric, 0.0);
  if (id == NICHE) return Material(vec3(0.006, 0.06, 0.075), dielectric, 0.08);
  if (id == FLOOR) return Material(sampleTerrazzo(point.xz), dielectric, 0.75);
  if (id == STONE) return Material(vec3(0.62, 0.49, 0.39), dielectric, 0.04);
  if (id == PORCELAIN) return Material(vec3(0.56, 0.53, 0.53), vec3(0.08), 1.0);
  if (id == GOLD) return Material(vec3(0.14, 0.075, 0.015), vec3(0.9, 0.6, 0.24), 1.0);
  if (id == GLAZE) return Material(vec3(0.012, 0.05, 0.32), dielectric, 1.0);
  if (id == LEAF) return Material(vec3(0.5, 0.31, 0.08), vec3(0.3, 0.2, 0.07), 0.6);
  if (id == PEARL) return Material(vec3(0.85, 0.74, 0.7), vec3(0.2), 1.0);
  if (id == ORANGE) return Material(vec3(0.85, 0.22, 0.008), dielectric, 0.6);
  return Material(vec3(0.01), vec3(0.85, 0.87, 0.9), 1.0);
}

// Returns (distance, material). The distance exceeds MAX_DISTANCE if the ray hits nothing.
vec2 marchRay(vec3 origin, vec3 direction) {
  vec2 hit = vec2(0.0);
  for (int index = 0; index < 160 && hit.x <= MAX_DISTANCE; index++) {
    vec2 nearest = measureScene(origin + hit.x * direction);
    hit = vec2(hit.x + nearest.x, nearest.y);
    if (nearest.x < 0.0005) break;
  }
  return hit;
}

vec3 computeNormal(vec3 point, float id) {
  vec2 offset = vec2(0.0006, 0.0);
  vec3 gradient = vec3(measureScene(point + offset.xyy).x, measureScene(point + offset.yxy).x,
    measureScene(point + offset.yyx).x) - measureScene(point).x;
  float bumpStrength = id == ORANGE ? 0.2 : id == WALL || id == STONE ? 0.07 : 0.0;
  return normalize(normalize(gradient) + bumpStrength * sampleNoise(85.0 * point));
}

float computeShadow(vec3 point) {
  float visibility = 1.0, rayDistance = 0.015;
  for (int index = 0; index < 70 && rayDistance < 3.5 && visibility > -1.0; index++) {
    float clearance = measureScene(point + rayDistance * LIGHT_DIRECTION).x;
    visibility = min(visibility, 16.0 * clearance / rayDistance);
    rayDistance += clamp(clearance, 0.012, 0.25);
  }
  return smoothstep(-0.6, 1.0, visibility);
}

float computeOcclusion(vec3 point, vec3 normal) {
  float visibility = 1.0;
  for (float radius = 0.02; radius < 0.7; radius *= 2.2) {
    visibility *= mix(0.62, 1.0, clamp(1.2 * measureScene(point + radius * normal).x / radius, 0.0, 1.0));
  }
  return visibility;
}

// The studio: a four-pane window as the key light, and a cool strip light opposite.
vec3 sampleEnvironment(vec3 direction) {
  vec3 right = normalize(cross(LIGHT_DIRECTION, vec3(0.0, 1.0, 0.0)));
  vec2 pane = abs(vec2(dot(direction, right), dot(direction, cross(right, LIGHT_DIRECTION))));
  pane = 1.0 - smoothstep(0.11, 0.14, abs(pane - 0.145));
  float window = pane.x * pane.y * step(0.0, dot(direction, LIGHT_DIRECTION));
  float strip = (1.0 - smoothstep(0.1, 0.2, abs(atan(direction.x, direction.z) - 1.25)))
    * (1.0 - smoothstep(0.3, 0.4, abs(direction.y - 0.4)));
  vec3 room = mix(vec3(0.1, 0.07, 0.08), vec3(0.55, 0.6, 0.72), smoothstep(0.0, 1.0, direction.y));
  return room + window * vec3(13.0, 12.0, 10.5) + strip * vec3(2.2, 3.0, 4.0);
}

vec3 computeIrradiance(vec3 point, vec3 normal) {
  float beamOffset = length(cross(point - vec3(0.0, 1.3, 0.3), LIGHT_DIRECTION));
  float beam = 1.0 - 0.92 * smoothstep(1.0, 2.9, beamOffset);
  float key = max(dot(normal, LIGHT_DIRECTION), 0.0) * beam * computeShadow(point + 0.004 * normal);
  vec3 ambient = mix(vec3(0.22, 0.13, 0.12), vec3(0.17, 0.2, 0.29), 0.5 + 0.5 * normal.y);
  vec3 fill = vec3(0.1, 0.19, 0.3) * max(normal.x, 0.0);
  return key * vec3(1.9, 1.7, 1.45) + (ambient + fill) * computeOcclusion(point, normal) * (0.55 + 0.45 * beam);
}

vec3 traceRay(vec3 origin, vec3 direction) {
  vec3 radiance = vec3(0.0), throughput = vec3(1.0);
  for (int bounceIndex = 0; bounceIndex < 3 && throughput.r > 0.012; bounceIndex++) {
    vec2 hit = marchRay(origin, direction);
    if (hit.x > MAX_DISTANCE) return radiance + throughput * sampleEnvironment(direction);
    vec3 point = origin + hit.x * direction;
    vec3 normal = computeNormal(point, hit.y);
    Material material = getMaterial(hit.y, point);
    float grazing = pow(clamp(1.0 + dot(direction, normal), 0.0, 1.0), 5.0);
    vec3 reflectance = material.gloss * mix(material.reflectance, vec3(1.0), grazing);
    radiance += throughput * (1.0 - material.gloss * grazing) * material.albedo * computeIrradiance(point, normal);
    throughput *= reflectance;
    origin = point + 0.004 * normal;
    direction = reflect(direction, normal);
  }
  return radiance;
}

void main() {
  vec2 screenPoint = (gl_FragCoord.xy - 0.5 * resolution) / resolution.y;
  vec3 cameraPosition = vec3(0.0, 2.5, 8.2);
  vec3 forward = normalize(vec3(0.0, 0.82, 0.0) - cameraPosition);
  vec3 right = vec3(1.0, 0.0, 0.0);
  vec3 direction = normalize(1.5 * forward + screenPoint.x * right + screenPoint.y * cross(right, forward));
  vec3 radiance = traceRay(cameraPosition, direction);
  vec3 toneMapped = radiance / pow(1.0 + pow(radiance, vec3(2.2)), vec3(1.0 / 2.2));
  outputColor = vec4(pow(toneMapped, vec3(1.0 / 2.1)), 1.0);
}
