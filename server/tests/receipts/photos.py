"""Image files, and the requests that upload and download them."""

from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_photo(size=(64, 48), image_format="JPEG", **options):
    return encode_image(Image.effect_noise(size, 64).convert("RGB"), image_format, **options)


def get_receipt_path(transaction):
    return f"/transactions/{transaction['id']}/receipt"


def upload_receipt(user, transaction, content=None, **fields):
    file = BytesIO(create_photo() if content is None else content)
    form = {"file": (file, "receipt.jpg"), **fields}
    return user.client.put(get_receipt_path(transaction), data=form)


def download_receipt(user, transaction, **query):
    response = user.client.get(get_receipt_path(transaction), query_string=query)
    assert (response.status_code, response.mimetype) == (200, "image/jpeg")
    return Image.open(BytesIO(response.data))
