"""Small generated files for the seed, the simulator and tests."""

import io

import av
import numpy as np
from PIL import Image, ImageDraw

from ledgerline.providers.voice.audio import MP3, SAMPLE_RATE, encode_audio

PDF = (
    b"%PDF-1.4\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj\n"
    b"2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj\n"
    b"3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]>>endobj\n"
    b"trailer<</Root 1 0 R>>\n%%EOF\n"
)


def draw_landscape(width: int, height: int) -> Image.Image:
    image = Image.new("RGB", (width, height), "#cfe3f2")
    draw = ImageDraw.Draw(image)
    draw.circle((width * 0.76, height * 0.24), height * 0.1, "#f6d78b")
    for color, peak_x, peak_y in (("#8aa5b8", 0.3, 0.25), ("#5f8296", 0.65, 0.42)):
        left, right = (peak_x - 0.5) * width, (peak_x + 0.5) * width
        draw.polygon([(left, height), (peak_x * width, peak_y * height), (right, height)], color)
    draw.rectangle((0, height * 0.78, width, height), "#3d6b84")
    return image


def create_photo(width: int = 960, height: int = 720) -> bytes:
    output = io.BytesIO()
    draw_landscape(width, height).save(output, "JPEG", quality=90)
    return output.getvalue()


def create_audio(duration_seconds: float = 3) -> bytes:
    """Return an MP3 of a tone whose level varies as speech does."""
    times = np.arange(int(duration_seconds * SAMPLE_RATE)) / SAMPLE_RATE
    levels = 0.1 + np.abs(np.sin(times * 0.9) * np.sin(times * 0.37 + 1))
    return encode_audio([(9000 * levels * np.sin(2 * np.pi * 220 * times)).astype(np.int16)], MP3)


def create_video(duration_seconds: int = 3, width: int = 320, height: int = 240) -> bytes:
    """Return an H.264 MP4 with one frame a second."""
    output = io.BytesIO()
    pixels = np.asarray(draw_landscape(width, height))
    with av.open(output, "w", format="mp4") as container:
        stream = container.add_stream("h264", rate=1, width=width, height=height)
        for _ in range(duration_seconds):
            container.mux(stream.encode(av.VideoFrame.from_ndarray(pixels, format="rgb24")))
        container.mux(stream.encode(None))
    return output.getvalue()
