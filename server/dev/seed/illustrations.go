package seed

import (
	"bytes"
	"image"
	"image/color"
	"image/png"
	"math"

	"golang.org/x/image/vector"
)

const canvasWidth, canvasHeight = 960, 540

func drawWell() []byte {
	c := newCanvas(0xCFE6F7)
	c.fillEllipse(0xF6E3B8, 770, 140, 92, 92)
	c.fillEllipse(0xE8B661, 770, 140, 64, 64)
	c.fillEllipse(0xEBD2A0, 190, 470, 470, 150)
	c.fillEllipse(0xE0BC7C, 820, 500, 520, 160)
	c.fillEllipse(0xD2A661, 420, 590, 720, 170)
	c.fillPolygon(0x7A5230, 160, 440, 182, 440, 177, 290, 167, 290)
	c.fillEllipse(0x0F6B61, 172, 280, 92, 36)
	c.fillEllipse(0x2B8C7A, 160, 254, 60, 28)

	c.fillEllipse(0xB98C4A, 480, 466, 160, 20)
	c.fillRectangle(0x7A5230, 384, 190, 16, 170)
	c.fillRectangle(0x7A5230, 560, 190, 16, 170)
	c.fillRectangle(0x5E3D22, 372, 228, 216, 12)
	c.fillPolygon(0x1E3A6E, 340, 204, 480, 110, 620, 204)
	c.fillRectangle(0x5E3D22, 478, 240, 4, 40)
	c.fillPolygon(0x24457F, 452, 280, 508, 280, 500, 326, 460, 326)
	c.fillEllipse(0x6FB7EE, 480, 280, 28, 7)
	c.fillRectangle(0x8793A6, 372, 356, 216, 110)
	for index := range 12 {
		c.fillRectangle(0xA9B4C4, float32(376+index%4*53), float32(372+index/4*31), 49, 27)
	}
	c.fillRectangle(0x586579, 358, 346, 244, 22)
	return c.encodePNG()
}

func drawNightSkyline() []byte {
	const sky, silhouette, gold = 0x24457F, 0x11233F, 0xE8B661
	c := newCanvas(sky)
	for index := range 40 {
		c.fillEllipse(0xC5D2E8, float32(index*index*37%canvasWidth), float32(20+index*83%300), 2, 2)
	}
	c.fillEllipse(gold, 790, 150, 62, 62)
	c.fillEllipse(sky, 814, 134, 54, 54)
	for index := range 12 {
		c.fillRectangle(0x1A3460, float32(index*80), float32(370+index*47%60), 80, 170)
	}

	c.fillEllipse(gold, 480, 320, 104, 112)
	c.fillPolygon(gold, 468, 212, 480, 160, 492, 212)
	c.fillRectangle(silhouette, 330, 330, 300, 150)
	for _, x := range []float32{284, 642} {
		c.fillRectangle(silhouette, x, 200, 34, 280)
		c.fillRectangle(silhouette, x-8, 250, 50, 12)
		c.fillPolygon(gold, x-4, 200, x+17, 140, x+38, 200)
	}
	for _, x := range []float32{400, 480, 560} {
		c.fillEllipse(0xF6E3B8, x, 400, 22, 28)
		c.fillRectangle(0xF6E3B8, x-22, 400, 44, 70)
	}
	c.fillRectangle(silhouette, 0, 470, canvasWidth, 70)
	return c.encodePNG()
}

// canvas draws flat shapes. Colours are 0xRRGGBB.
type canvas struct {
	pixels *image.RGBA
}

func newCanvas(background uint32) canvas {
	c := canvas{image.NewRGBA(image.Rect(0, 0, canvasWidth, canvasHeight))}
	c.fillRectangle(background, 0, 0, canvasWidth, canvasHeight)
	return c
}

// fillPolygon takes its vertices as x, y pairs.
func (c canvas) fillPolygon(rgb uint32, coordinates ...float32) {
	rasterizer := vector.NewRasterizer(canvasWidth, canvasHeight)
	rasterizer.MoveTo(coordinates[0], coordinates[1])
	for index := 2; index < len(coordinates); index += 2 {
		rasterizer.LineTo(coordinates[index], coordinates[index+1])
	}
	rasterizer.ClosePath()
	fill := image.NewUniform(color.RGBA{R: uint8(rgb >> 16), G: uint8(rgb >> 8), B: uint8(rgb), A: 0xFF})
	rasterizer.Draw(c.pixels, c.pixels.Bounds(), fill, image.Point{})
}

func (c canvas) fillRectangle(rgb uint32, x, y, width, height float32) {
	c.fillPolygon(rgb, x, y, x+width, y, x+width, y+height, x, y+height)
}

func (c canvas) fillEllipse(rgb uint32, centerX, centerY, radiusX, radiusY float32) {
	const vertexCount = 120
	var coordinates []float32
	for index := range vertexCount {
		sine, cosine := math.Sincos(2 * math.Pi * float64(index) / vertexCount)
		coordinates = append(coordinates, centerX+radiusX*float32(cosine), centerY+radiusY*float32(sine))
	}
	c.fillPolygon(rgb, coordinates...)
}

func (c canvas) encodePNG() []byte {
	var content bytes.Buffer
	if err := png.Encode(&content, c.pixels); err != nil {
		panic(err)
	}
	return content.Bytes()
}
