# /// script
# requires-python = ">=3.11"
# dependencies = ["mapbox-vector-tile>=2.2", "pillow>=11"]
# ///
"""Renders a city's tile pack, in both themes, from OpenStreetMap QA vector tiles.

Usage: uv run dev/scripts/render_map_tiles.py PACK_NAME SOURCE_DIRECTORY [--sea LAT,LNG]
"""

import argparse
import json
import math
import shutil
from collections.abc import Iterator
from enum import IntEnum
from pathlib import Path
from typing import NamedTuple

import mapbox_vector_tile
from PIL import Image, ImageColor, ImageDraw, ImageFilter, ImageFont

ASSETS_DIRECTORY = Path(__file__).parents[2] / "assets"
OUTPUT_DIRECTORY = ASSETS_DIRECTORY / "map-tiles"
SOURCE_ZOOM = 12
MIN_ZOOM, MAX_ZOOM = 11, 14
# A tile is shown 256 points wide.
TILE_PIXELS = 512
SEA_MASK_ZOOM = 13
SEA_MASK_BLUR_PIXELS = 14
LABEL_FONT = ImageFont.truetype(ASSETS_DIRECTORY / "fonts/Inter-SemiBold.ttf", 20)
LABEL_MARGIN_PIXELS = 36

# In tiles at SOURCE_ZOOM.
Point = tuple[float, float]


class Layer(IntEnum):
    """A palette index. Layers are drawn in this order."""

    LAND = 0
    PARK = 1
    SAND = 2
    WATER = 3
    PITCH = 4
    STREET = 5
    MAIN_ROAD = 6
    LABEL = 7


PALETTES = {
    "light": ["#E9EEF3", "#CBE3D8", "#F1EBD6", "#B5CDF0", "#9FD3BA", "#F8FAFC", "#FFFFFF", "#566274"],
    "dark": ["#1E293B", "#193C3D", "#38393A", "#12305A", "#1A5A49", "#2B3950", "#44546E", "#A3B1C6"],
}
MAIN_ROADS = {"motorway", "trunk", "primary", "secondary"}
STREETS = {"tertiary", "residential", "unclassified", "living_street", "pedestrian", "service", "track"}
# In pixels, by zoom.
LINE_WIDTHS = {
    Layer.STREET: {12: 1, 13: 2, 14: 4},
    Layer.MAIN_ROAD: {11: 2, 12: 4, 13: 6, 14: 9},
    Layer.WATER: {12: 2, 13: 3, 14: 4},
}


class Shape(NamedTuple):
    layer: Layer
    points: list[Point]
    is_area: bool
    name: str


class Extent(NamedTuple):
    left: int
    top: int
    right: int
    bottom: int

    def convert_to_pixels(self, point: Point, zoom: int) -> tuple[int, int]:
        scale = TILE_PIXELS * 2 ** (zoom - SOURCE_ZOOM)
        return round((point[0] - self.left) * scale), round((point[1] - self.top) * scale)

    def get_image_size(self, zoom: int) -> tuple[int, int]:
        return self.convert_to_pixels((self.right, self.bottom), zoom)


def project_coordinates(text: str) -> Point:
    lat, lng = map(float, text.split(","))
    y_fraction = (1 - math.asinh(math.tan(math.radians(lat))) / math.pi) / 2
    return (lng + 180) / 360 * 2**SOURCE_ZOOM, y_fraction * 2**SOURCE_ZOOM


def unproject_point(x: float, y: float) -> tuple[float, float]:
    lat = math.degrees(math.atan(math.sinh(math.pi * (1 - 2 * y / 2**SOURCE_ZOOM))))
    return round(lat, 5), round(x / 2**SOURCE_ZOOM * 360 - 180, 5)


def classify_feature(tags: dict[str, str], geometry_type: str) -> Layer | None:
    if geometry_type == "Point":
        return Layer.LABEL if tags.get("place") in ("suburb", "neighbourhood", "town") and "name" in tags else None
    if geometry_type.endswith("LineString"):
        if tags.get("highway") in MAIN_ROADS:
            return Layer.MAIN_ROAD
        if tags.get("highway") in STREETS:
            return Layer.STREET
        return Layer.WATER if tags.get("waterway") in ("river", "stream") else None
    if not geometry_type.endswith("Polygon"):
        return None
    if tags.get("leisure") in ("pitch", "stadium"):
        return Layer.PITCH
    if tags.get("leisure") in ("park", "golf_course") or tags.get("landuse") in ("grass", "forest", "cemetery"):
        return Layer.PARK
    return {"water": Layer.WATER, "beach": Layer.SAND, "wood": Layer.PARK}.get(tags.get("natural", ""))


def read_shapes(path: Path, tile_x: int, tile_y: int) -> Iterator[Shape]:
    source_layer = mapbox_vector_tile.decode(path.read_bytes(), default_options={"y_coord_down": True})["osm"]
    units = source_layer["extent"]
    for feature in source_layer["features"]:
        geometry_type, coordinates = feature["geometry"]["type"], feature["geometry"]["coordinates"]
        layer = classify_feature(feature["properties"], geometry_type)
        if layer is None:
            continue
        is_area = geometry_type.endswith("Polygon")
        for part in coordinates if geometry_type.startswith("Multi") else [coordinates]:
            vertices = [part] if layer == Layer.LABEL else part[0] if is_area else part
            points = [(tile_x + x / units, tile_y + y / units) for x, y in vertices]
            yield Shape(layer, points, is_area, feature["properties"].get("name", ""))


def build_sea_mask(shapes: list[Shape], extent: Extent, sea_points: list[Point]) -> Image.Image:
    """The source has no coastline, so the sea is the featureless region around each of sea_points."""
    mask = Image.new("L", extent.get_image_size(SEA_MASK_ZOOM))
    draw = ImageDraw.Draw(mask)
    for shape in shapes:
        pixels = [extent.convert_to_pixels(point, SEA_MASK_ZOOM) for point in shape.points]
        if shape.is_area and shape.layer != Layer.WATER:
            draw.polygon(pixels, fill=255)
        elif not shape.is_area:
            draw.line(pixels, fill=255, width=5)
    # A dilation closes the gaps between streets, and the erosion after the fill restores the shore.
    blur = ImageFilter.GaussianBlur(SEA_MASK_BLUR_PIXELS)
    mask = mask.filter(blur).point(lambda value: 255 if value > 4 else 0)
    for point in sea_points:
        ImageDraw.floodfill(mask, extent.convert_to_pixels(point, SEA_MASK_ZOOM), 128)
    return mask.point(lambda value: 255 if value == 128 else 0).filter(blur)


def draw_labels(draw: ImageDraw.ImageDraw, labels: list[Shape], extent: Extent, zoom: int) -> None:
    placed_labels: list[tuple[int, int, float]] = []
    for label in labels:
        x, y = extent.convert_to_pixels(label.points[0], zoom)
        half_width = LABEL_FONT.getlength(label.name) / 2 + LABEL_MARGIN_PIXELS
        if not any(
            abs(x - other_x) < half_width + other_half_width and abs(y - other_y) < 2 * LABEL_MARGIN_PIXELS
            for other_x, other_y, other_half_width in placed_labels
        ):
            placed_labels.append((x, y, half_width))
            draw.text((x, y), label.name, Layer.LABEL, LABEL_FONT, "mm", stroke_width=3, stroke_fill=Layer.LAND)


def render_zoom_level(shapes: list[Shape], sea_mask: Image.Image, extent: Extent, zoom: int) -> Image.Image:
    image = Image.new("P", extent.get_image_size(zoom), Layer.LAND)
    scaled_mask = sea_mask.resize(image.size, Image.Resampling.BILINEAR)
    image.paste(Layer.WATER, mask=scaled_mask.point(lambda value: 255 if value > 12 else 0))
    draw = ImageDraw.Draw(image)
    for shape in shapes:
        pixels = [extent.convert_to_pixels(point, zoom) for point in shape.points]
        if shape.is_area:
            draw.polygon(pixels, fill=shape.layer)
        elif width := LINE_WIDTHS.get(shape.layer, {}).get(zoom):
            draw.line(pixels, fill=shape.layer, width=width, joint="curve")
    draw_labels(draw, [shape for shape in shapes if shape.layer == Layer.LABEL], extent, zoom)
    return image


def save_tiles(image: Image.Image, extent: Extent, zoom: int, pack_directory: Path) -> None:
    scale = 2 ** (zoom - SOURCE_ZOOM)
    for x in range(math.floor(extent.left * scale), math.ceil(extent.right * scale)):
        for y in range(math.floor(extent.top * scale), math.ceil(extent.bottom * scale)):
            left, top = extent.convert_to_pixels((x / scale, y / scale), zoom)
            tile = image.crop((left, top, left + TILE_PIXELS, top + TILE_PIXELS))
            for theme, colors in PALETTES.items():
                tile.putpalette([channel for color in colors for channel in ImageColor.getrgb(color)])
                path = pack_directory / theme / str(zoom) / f"{x}-{y}.png"
                path.parent.mkdir(parents=True, exist_ok=True)
                tile.save(path, optimize=True)


def update_manifest(pack_name: str, extent: Extent) -> None:
    path = OUTPUT_DIRECTORY / "manifest.json"
    packs = [pack for pack in json.loads(path.read_text()) if pack["name"] != pack_name]
    north, west = unproject_point(extent.left, extent.top)
    south, east = unproject_point(extent.right, extent.bottom)
    bounds = {"north": north, "south": south, "west": west, "east": east}
    packs.append({"name": pack_name, "minZoom": MIN_ZOOM, "maxZoom": MAX_ZOOM, "bounds": bounds})
    path.write_text(json.dumps(packs, indent=2) + "\n")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("pack_name")
    parser.add_argument("source_directory", type=Path, help=f"holds files named {SOURCE_ZOOM}-X-Y.mvt")
    parser.add_argument("--sea", action="append", default=[], type=project_coordinates, help="a point in open water")
    arguments = parser.parse_args()

    paths = sorted(arguments.source_directory.glob(f"{SOURCE_ZOOM}-*.mvt"))
    if not paths:
        parser.error(f"{arguments.source_directory} holds no {SOURCE_ZOOM}-X-Y.mvt file")
    tiles = {path: tuple(map(int, path.stem.split("-")[1:])) for path in paths}
    columns, rows = zip(*tiles.values(), strict=True)
    extent = Extent(min(columns), min(rows), max(columns) + 1, max(rows) + 1)
    shapes = sorted(shape for path, (x, y) in tiles.items() for shape in read_shapes(path, x, y))
    sea_mask = build_sea_mask(shapes, extent, arguments.sea)

    pack_directory = OUTPUT_DIRECTORY / arguments.pack_name
    shutil.rmtree(pack_directory, ignore_errors=True)
    for zoom in range(MIN_ZOOM, MAX_ZOOM + 1):
        save_tiles(render_zoom_level(shapes, sea_mask, extent, zoom), extent, zoom, pack_directory)
    update_manifest(arguments.pack_name, extent)


if __name__ == "__main__":
    main()
